import type { recordForm as english } from "../en/record-form";

export const recordForm: typeof english = {
  newTitle: {
    spray: "Nuovo trattamento",
    fertilization: "Nuova concimazione",
    harvestDelivery: "Nuovo conferimento",
    purchase: "Nuovo acquisto",
  },
  editTitle: {
    spray: "Modifica trattamento",
    fertilization: "Modifica concimazione",
    harvestDelivery: "Modifica conferimento",
    purchase: "Modifica acquisto",
  },
  save: {
    spray: "Salva trattamento",
    fertilization: "Salva concimazione",
    harvestDelivery: "Salva conferimento",
    purchase: "Salva acquisto",
  },
  saved: {
    spray: "Trattamento salvato",
    fertilization: "Concimazione salvata",
    harvestDelivery: "Conferimento salvato",
    purchase: "Acquisto salvato",
  },
  savedInSeason: "Appartiene all’annata {{season}}, ora visualizzata.",
  date: "Data",
  choose: "Scegli",
  goBack: "Torna indietro",
  saveAnyway: "Salva comunque",
  moreCauses: "E ancora {{count, number}}",
  errors: { futureDate: "La data non può essere successiva a domani" },
  draft: {
    title: "La tua registrazione incompleta",
    message: "Controlla la data, poi completala e salvala. Chiudila per iniziarne una nuova.",
  },
  snapshot: {
    title: "Le anagrafiche sono cambiate",
    message: "Questa registrazione mantiene i dati precedenti di {{names}}.",
    action: "Usa i dati attuali",
  },
  readOnly: {
    title: "Inserita sul telefono «{{deviceLabel}}»",
    message: "Si può modificare o eliminare solo da lì.",
  },
  notFound: {
    title: "Questa registrazione non esiste più",
    message: "È stata eliminata. Le altre registrazioni sono al sicuro.",
  },
};
