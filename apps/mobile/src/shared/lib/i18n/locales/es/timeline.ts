import type * as en from "../en";

export const timeline: typeof en.timeline = {
  title: "Historial",
  created: "{{kind}}: alta",
  changed: "Cambio",
  archived: "Se archivó",
  restored: "Se restauró",
  erased: "Datos personales suprimidos",
  by: "Por {{name}}",
  for: "Para {{name}}",
  byAdministrator: "Por un administrador",
  unknownRecord: "Otro registro",
  earlier: "Mostrar lo anterior",
  partial: "El resto aún no está guardado en este dispositivo",
};

export const comment: typeof en.comment = {
  one: "Comentario",
  new: "Comentario",
  add: "Añadir un comentario",
  saved: "Comentario guardado",
  fields: {
    text: "Comentario",
    lead_id: "Lead",
    follow_up_id: "Gestión",
    task_id: "Tarea",
    deal_id: "Negocio",
    account_id: "Cuenta",
    contact_id: "Contacto",
  },
};
