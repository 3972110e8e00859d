import type * as en from "../en";
import { enquiry } from "./diary";

export const deal: typeof en.deal = {
  one: "Negocio",
  many: "Negocios",
  new: "Nuevo negocio",
  edit: "Editar negocio",
  saved: "Negocio guardado",
  convert: "Crear negocio",
  moveTo: "Pasar a {{stage}}",
  moved: "{{name}} pasa a {{stage}}",
  convertShort: "Convertir",
  converted: "Lead convertido en negocio",
  empty: "No hay negocios en esta fase – añade uno",
  none: "Aún no hay negocios",
  invitation: "Elige un negocio para verlo aquí",
  search: "Buscar negocios",
  searchHint: "Nombre del negocio",
  pipeline: "Cartera",
  openCount_one: "{{count}} negocio abierto",
  openCount_other: "{{count}} negocios abiertos",
  expected: "{{percent}} % · {{amount}} previstos",
  noDate: "Sin fecha de cierre",
  fields: {
    name: "Nombre",
    account_id: "Cuenta",
    lead_id: "Lead",
    stage: "Fase",
    amount: "Importe",
    probability: "Probabilidad",
    expected_value: "Valor previsto",
    expected_close: "Cierre previsto",
    kitchen_notes: "Cocina",
    setup_notes: "Montaje",
    billing_notes: "Facturación",
    owner_id: "A cargo de",
    closed_at: "Cerrado",
    category: "Categoría",
    ...enquiry.fields,
  },
  choices: {
    lost_reason: enquiry.lostReasons,
    stage: {
      prospect: "Posible",
      proposal: "Propuesta",
      negotiation: "Negociación",
      won: "Ganado",
      lost: "Perdido",
    },
  },
  problems: {
    name: { required: "Escribe un nombre" },
    amount: {
      invalid: "Escribe un importe en cifras",
      out_of_range: "Escribe un importe de 0 o más, con 12 cifras como máximo",
    },
    probability: {
      required: "Escribe de 0 a 100",
      invalid: "Escribe de 0 a 100",
      out_of_range: "Escribe de 0 a 100",
    },
  },
};

const reachFields = { phone: "Teléfono", email: "Correo", whatsapp: "WhatsApp" };

export const account: typeof en.account = {
  one: "Cuenta",
  many: "Cuentas",
  new: "Nueva cuenta",
  edit: "Editar cuenta",
  saved: "Cuenta guardada",
  empty: "Aún no hay cuentas – añade la primera",
  invitation: "Elige una cuenta para verla aquí",
  search: "Buscar cuentas",
  searchHint: "Nombre, teléfono o correo",
  choose: "Elige o añade una cuenta",
  pickerHint: "Busca, o escribe un nombre nuevo",
  createNamed: "Añadir «{{name}}»",
  fields: { name: "Nombre", ...reachFields, address: "Dirección" },
  problems: { name: { required: "Escribe un nombre" } },
};

export const contact: typeof en.contact = {
  one: "Contacto",
  many: "Contactos",
  new: "Nuevo contacto",
  edit: "Editar contacto",
  saved: "Contacto guardado",
  empty: "Aún no hay contactos – añade el primero",
  none: "Aún no hay contactos",
  invitation: "Elige un contacto para verlo aquí",
  search: "Buscar contactos",
  searchHint: "Nombre, teléfono o correo",
  fields: {
    full_name: "Nombre completo",
    designation: "Cargo",
    account_id: "Cuenta",
    ...reachFields,
  },
  problems: { full_name: { required: "Escribe un nombre" } },
};
