import { PRODUCT_KINDS, PRODUCT_UNITS, type Plot, type ProductKind } from "@/domain/master-data";
import { EPPO_CODES, getSpeciesCrop, type EppoCode } from "@/domain/species";

import { createNameLookup, listTranslations, splitNames } from "./names";
import { PRODUCT_UNIT_NAMES } from "./unit-names";

/** These name no single species. */
const FRUIT_NAMES = splitNames(
  "Fruit, Fruits, Orchard, Pome fruit, Stone fruit, Berries, Cherry, Cherries",
  "Obst, Obstbau, Kernobst, Steinobst, Beeren, Beerenobst, Kirsche, Kirschen",
  "Frutta, Frutteto, Frutticoltura, Pomacee, Drupacee, Piccoli frutti, Ciliegio, Ciliegie",
);

const SPECIES_SYNONYMS: Record<EppoCode, string[]> = {
  MABSD: splitNames("Apples", "Mela, Mele, Meleto"),
  VITVI: splitNames(
    "Wine, Vine, Vines, Vineyard, Grape, Grapes, Wine grapes",
    "Wein, Weinbau, Weinberg, Rebe, Reben, Weinreben, Traube, Trauben, Weintrauben",
    "Vino, Vigna, Vigneto, Viticoltura, Uva, Uva da vino, Vite da vino",
  ),
  PYUCO: splitNames("Pears", "Birnen", "Pera, Pere"),
  CYDOB: splitNames("Quinces", "Quitten", "Cotogna, Cotogne"),
  PRNAV: splitNames("Sweet cherries", "Süßkirschen"),
  PRNCE: splitNames("Sour cherries", "Sauerkirschen, Weichsel", "Amarena, Amarene"),
  PRNAR: splitNames("Apricots", "Marillen, Aprikose, Aprikosen", "Albicocca, Albicocche"),
  PRNPS: splitNames("Peaches", "Pfirsiche", "Pesca, Pesche"),
  PRNPN: splitNames("Nectarines", "Nektarinen", "Nettarine"),
  PRNDO: splitNames(
    "Plums",
    "Zwetschgen, Zwetschke, Pflaume, Pflaumen",
    "Susina, Susine, Prugna, Prugne",
  ),
  ATIDE: splitNames("Kiwis, Kiwifruit"),
  FRAAN: splitNames("Strawberries", "Erdbeeren", "Fragole"),
  RUBID: splitNames("Raspberries", "Himbeeren", "Lamponi"),
  VACCO: splitNames("Blueberries", "Heidelbeeren", "Mirtilli"),
  RIBNI: splitNames("Blackcurrants", "Schwarze Johannisbeeren"),
  RIBRU: splitNames("Redcurrants", "Rote Johannisbeeren"),
  CSNSA: splitNames("Chestnuts", "Kastanie, Kastanien", "Castagna, Castagne"),
  IUGRE: splitNames("Walnuts", "Walnüsse", "Noci"),
  CYLAV: splitNames("Hazelnut, Hazelnuts", "Haselnüsse", "Nocciola, Nocciole"),
  OLVEU: splitNames("Olives", "Oliven", "Oliva, Ulivo"),
};

const KIND_SYNONYMS: Record<ProductKind, string[]> = {
  pesticide: splitNames(
    "Pesticides, Plant protection, Plant protection product, PPP",
    "Fungicide, Insecticide, Herbicide, Acaricide, Growth regulator",
    "Pflanzenschutz, PSM, Spritzmittel, Pestizid",
    "Fungizid, Insektizid, Herbizid, Akarizid, Wachstumsregler",
    "Fitosanitario, Fitofarmaco, Agrofarmaco, Antiparassitario, Pesticida",
    "Fungicida, Insetticida, Erbicida, Diserbante, Acaricida, Fitoregolatore",
  ),
  foliarFertilizer: splitNames(
    "Foliar, Foliar fertiliser, Foliar feed",
    "Blattdüngung, Blattdüngemittel",
    "Fogliare, Fertilizzante fogliare",
  ),
  fertilizer: splitNames(
    "Fertiliser, Fertilizers, Soil fertilizer",
    "Düngemittel, Bodendünger, Mineraldünger",
    "Fertilizzante, Concimi",
  ),
};

/** "Fruit" leaves a stored species unchanged, whereas "Other fruit" clears it. */
export const findCrop = createNameLookup<Pick<Plot, "crop" | "eppoCode">>([
  [{ crop: "fruit" }, FRUIT_NAMES],
  [{ crop: "fruit", eppoCode: undefined }, listTranslations((t) => t("terms.otherFruit"))],
  ...EPPO_CODES.map((eppoCode) => {
    const names = [
      eppoCode,
      ...listTranslations((t) => t(`terms.species.${eppoCode}`)),
      ...SPECIES_SYNONYMS[eppoCode],
    ];
    return [{ crop: getSpeciesCrop(eppoCode), eppoCode }, names] as const;
  }),
]);

export const findProductKind = createNameLookup(
  PRODUCT_KINDS.map((kind) => [
    kind,
    [...listTranslations((t) => t(`terms.productKind.${kind}`)), ...KIND_SYNONYMS[kind]],
  ]),
);

export const findProductUnit = createNameLookup(
  PRODUCT_UNITS.map((unit) => [unit, PRODUCT_UNIT_NAMES[unit]]),
);
