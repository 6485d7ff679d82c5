import { fillField, pressButton, pressControl } from "./user-actions";

export async function selectPlots(...plotNames: string[]) {
  await pressButton(/^Plots/);
  for (const name of plotNames) {
    await pressControl("checkbox", new RegExp(name));
  }
  await pressButton(/^Use \d+ plot/);
}

export async function addProduct(productName: string, dose: string) {
  await pressButton("Add product");
  await pressButton(new RegExp(`^${productName}`));
  await fillField(`Dose of ${productName}`, dose);
}

export async function openDeliveryForm() {
  await pressControl("tab", "Harvest");
  await pressButton("New delivery");
}

export async function fillDelivery({
  plotName = "Lower Meadow",
  noteNo = "0457",
  receiver = "Coop A",
} = {}) {
  await pressButton(/^Plot/);
  await pressControl("radio", new RegExp(plotName));
  await fillField("Receiver", receiver);
  await fillField("Delivery note no.", noteNo);
  await fillField("Gross quantity", "2860");
}
