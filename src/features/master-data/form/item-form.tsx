import FileSpreadsheetIcon from "@hugeicons/core-free-icons/FileSpreadsheetIcon";
import ViewOffSlashIcon from "@hugeicons/core-free-icons/ViewOffSlashIcon";
import { useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";

import type { ItemInput, MasterDataCollection, MasterDataItem } from "@/domain/master-data";
import { FormScreen, useStoreWrite } from "@/features/forms";
import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import { saveItem, setItemActive } from "@/store/master-data/item-thunks";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { showToast } from "@/ui/toast";

/** A stored item, or the id and the prefilled fields of a new one. */
export type EditedItem<Item extends MasterDataItem> = Partial<Item> & { readonly id: string };

export type CollectionFormProps<Item extends MasterDataItem> = {
  readonly item: EditedItem<Item>;
  /** The name of the field that is visible and focused when the form opens. */
  readonly focusedField?: string;
};

type ItemFormProps<Collection extends MasterDataCollection, Values extends FieldValues> = {
  readonly collection: Collection;
  readonly item: EditedItem<MasterDataItem>;
  readonly form: UseFormReturn<Values, unknown, ItemInput<MasterDataItem<Collection>>>;
  readonly children: ReactNode;
};

/** Saves, deactivates and reactivates an item of any collection. `children` are its fields. */
export function ItemForm<Collection extends MasterDataCollection, Values extends FieldValues>({
  collection,
  item,
  form,
  children,
}: ItemFormProps<Collection, Values>): ReactElement {
  const { t } = useLocalization();
  const { triggerHaptic } = useServices();
  const writeToStore = useStoreWrite();
  const { isDirty, isSubmitting, submitCount } = useFormState({ control: form.control });
  const [isFinished, setIsFinished] = useState(false);
  const keyPrefix: `masterData.${MasterDataCollection}` = `masterData.${collection}`;
  const isStored = item.revision !== undefined;

  async function saveInput(input: ItemInput<MasterDataItem<Collection>>): Promise<void> {
    if (await writeToStore(saveItem(collection, input))) {
      triggerHaptic("success");
      showToast({ kind: "success", title: t(`${keyPrefix}.saved`) });
      setIsFinished(true);
    }
  }

  async function setActive(active: boolean): Promise<void> {
    if (await writeToStore(setItemActive(collection, item.id, active))) {
      showToast({
        kind: "success",
        title: t(`${keyPrefix}.${active ? "reactivated" : "deactivated"}`),
      });
      // A form with unsaved input stays open.
      setIsFinished(!isDirty);
    }
  }

  return (
    <FormScreen
      title={t(`${keyPrefix}.${isStored ? "editTitle" : "newTitle"}`)}
      hasChanges={isDirty}
      isFinished={isFinished}
      submitCount={submitCount}
      footer={
        <Button
          label={t(`${keyPrefix}.save`)}
          isBusy={isSubmitting}
          onPress={() => void form.handleSubmit(saveInput)()}
        />
      }
    >
      {item.active === false && (
        <Notice
          icon={ViewOffSlashIcon}
          title={t("terms.inactive")}
          message={t("masterData.inactiveMessage")}
        >
          <Button
            variant="outline"
            label={t(`${keyPrefix}.reactivate`)}
            onPress={() => void setActive(true)}
          />
        </Notice>
      )}
      {item.source === "file" && (
        <Notice
          tone="info"
          icon={FileSpreadsheetIcon}
          title={t("masterData.importedNotice.title")}
          message={t("masterData.importedNotice.message")}
        />
      )}
      {children}
      {item.active && (
        <Button
          variant="secondary"
          icon={ViewOffSlashIcon}
          label={t(`${keyPrefix}.deactivate`)}
          onPress={() => void setActive(false)}
        />
      )}
    </FormScreen>
  );
}
