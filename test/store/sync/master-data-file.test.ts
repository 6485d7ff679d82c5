import { importRecorded } from "@/store/master-data/master-data-slice";
import { commitAction } from "@/store/persistence/transaction";
import { selectHasMasterDataFileChanged } from "@/store/sync/sync-selectors";
import { createFarmWithSentSpray } from "@test/support/sync-farm";

function writeAndImportWorkbook({ fileSystem, directory, orchard }) {
  directory.writeText("masterdata.xlsx", "imported content");
  const fileVersion = fileSystem.files.get("/FarmRecords/masterdata.xlsx").version;
  return orchard.dispatch(
    commitAction(importRecorded({ importedAt: "2026-08-10T04:00:00.000Z", fileVersion })),
  );
}

async function createFarmWithChangedWorkbook() {
  const farm = await createFarmWithSentSpray();
  await writeAndImportWorkbook(farm);
  farm.directory.writeText("masterdata.xlsx", "changed content");
  await farm.orchard.sendRecords();
  return farm;
}

test("an unchanged masterdata.xlsx is not reported", async () => {
  const farm = await createFarmWithSentSpray();
  await writeAndImportWorkbook(farm);

  await farm.orchard.sendRecords();

  expect(selectHasMasterDataFileChanged(farm.orchard.getState())).toBe(false);
});

test("a send detects that masterdata.xlsx changed after the import", async () => {
  const { orchard } = await createFarmWithChangedWorkbook();

  expect(selectHasMasterDataFileChanged(orchard.getState())).toBe(true);
});

test("importing a version that no send has listed clears the report", async () => {
  const farm = await createFarmWithChangedWorkbook();

  await writeAndImportWorkbook(farm);

  expect(selectHasMasterDataFileChanged(farm.orchard.getState())).toBe(false);
});
