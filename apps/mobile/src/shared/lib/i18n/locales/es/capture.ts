import type * as en from "../en";

export const paste: typeof en.paste = {
  title: "Pegar una consulta",
  how: "Copia el mensaje en WhatsApp o en tu correo y pégalo abajo. Se lee en este dispositivo.",
  message: "Mensaje",
  fillIn: "Rellenar el formulario",
  empty: "Pega antes el mensaje",
  tooLong: "Las notas admiten {{most, number}} caracteres como máximo – acorta el mensaje",
  filled: "Rellenado con el mensaje – revísalo",
  nothingFound: "Nada estaba lo bastante claro para rellenarlo",
  inNotes: "El mensaje entero está en Notas",
};

export const matches: typeof en.matches = {
  known: "Este número ya está registrado",
  with: "Lo lleva {{name}}",
};

export const search: typeof en.search = {
  title: "Buscar",
  everything: "Buscar en todo",
  hint: "Nombre, empresa, teléfono o título",
  invitation: "Encuentra cualquier lead, contacto, cuenta, negocio o tarea",
  nothing: "No hay resultados – prueba con menos palabras o con el final de un número",
  first: "Los {{count}} primeros – añade una palabra para afinar",
};

export const unplanned: typeof en.unplanned = {
  title: "Sin próximo paso",
  leads_one: "{{count}} lead",
  leads_other: "{{count}}{{more}} leads",
  deals_one: "{{count}} negocio",
  deals_other: "{{count}}{{more}} negocios",
  plan: "Planear una gestión para {{name}}",
  showMore: "Mostrar {{count}} más",
};

export const reassign: typeof en.reassign = {
  select: "Elegir",
  selected: "Elegidos: {{count}}",
  selectAll: "Elegir todos",
  selectFirst: "Elegir los {{count}} primeros",
  selectNone: "No elegir ninguno",
  some: "Reasignar {{count}}",
  to: "Reasignar a",
  replacesAll: "Será la única persona asignada a cada tarea",
  othersStay: "Las demás personas siguen en estas tareas",
  done: "Reasignados: {{count}}",
};
