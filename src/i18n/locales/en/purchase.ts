export const purchase = {
  product: "Product",
  chooseProduct: "Choose the product",
  quantity: "Quantity",
  unit: "Unit",
  supplier: "Supplier",
  documentNo: "Invoice or delivery no.",
  batchNo: "Batch no.",
  errors: { noProduct: "Choose a product" },
};
