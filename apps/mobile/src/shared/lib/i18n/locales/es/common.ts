import type * as en from "../en";

export const common: typeof en.common = {
  cancel: "Cancelar",
  close: "Cerrar",
  discard: "Descartar",
  done: "Listo",
  edit: "Editar",
  goBack: "Volver",
  loading: "Cargando",
  messages: "Mensajes",
  leaveEmpty: "Dejar vacío",
  mine: "Lo mío",
  no: "No",
  none: "Ninguno",
  notNow: "Ahora no",
  open: "Abrir",
  refresh: "Actualizar",
  retry: "Reintentar",
  save: "Guardar",
  undo: "Deshacer",
  yes: "Sí",
  you: "Tú",
};

export const roles: typeof en.roles = { staff: "Personal", manager: "Responsable" };

export const dates: typeof en.dates = {
  yesterday: "Ayer",
  today: "Hoy",
  tomorrow: "Mañana",
  overdue_one: "{{count}} día de retraso",
  overdue_other: "{{count}} días de retraso",
  date: "Fecha",
  time: "Hora",
  hour: "Hora",
  minutes: "Minutos",
  previousMonth: "Mes anterior",
  nextMonth: "Mes siguiente",
  previousYear: "Año anterior",
  nextYear: "Año siguiente",
  chooseMonth: "Elige un mes",
  chooseDate: "Elige una fecha",
};

export const list: typeof en.list = {
  search: "Buscar",
  clearSearch: "Borrar la búsqueda",
  results: "Resultados",
  searchForMore: "Busca para encontrar más",
  filters: "Filtros",
  filtersButton_zero: "Filtros",
  filtersButton_one: "Filtros, {{count}} activo",
  filtersButton_other: "Filtros, {{count}} activos",
  archivedOnly: "Solo archivados",
  reset: "Quitar",
  noneYet: "Aún no hay nada",
  noMatch: "No hay coincidencias",
  showAll: "Mostrar todo",
};

export const record: typeof en.record = {
  archive: "Archivar",
  archived: "Archivado",
  archivedToast: "{{name}}\nSe archivó",
  restore: "Restaurar",
  restoredToast: "{{name}}\nSe restauró",
  unassigned: "Nadie todavía",
  assignedToast: "Asignación cambiada",
};

export const reach: typeof en.reach = {
  call: "Llamar",
  callName: "Llamar a {{name}}",
  email: "Correo",
  whatsApp: "WhatsApp",
  noApp: "Este dispositivo no tiene una aplicación para eso",
};

export const form: typeof en.form = {
  back: "Atrás",
  next: "Siguiente",
  stepOf: "Paso {{step}} de {{steps}}",
  steps: "Pasos",
  discardTitle: "¿Descartar los cambios?",
  discardNote: "Lo que has escrito aquí no se ha guardado.",
  keepEditing: "Seguir editando",
  draftRestored: "Tu borrador anterior",
  startAgain: "Empezar de nuevo",
};

export const problem: typeof en.problem = {
  required: "Este dato es necesario",
  invalid: "Este valor no sirve – revísalo",
  too_long: "Es demasiado largo",
  too_short: "Es demasiado corto",
  out_of_range: "Está fuera de los límites",
  invalid_email: "Escribe una dirección como nombre@example.com",
  invalid_phone: "Revisa el número – empieza con + si es de otro país",
  not_in_future: "Elige un momento futuro",
  before_start: "El vencimiento no puede ser anterior al inicio",
  wrong_content: "Este archivo no es del tipo que indica su nombre",
  empty_file: "Este archivo está vacío",
  file_too_large: "Este archivo ocupa más de 10 MB",
  too_many_files: "Una tarea admite 10 adjuntos como máximo",
  erased: "Los datos de esta persona se han suprimido – quítalos y vuelve a guardar",
  not_bookable: "Está perdido o archivado, y no admite reservas",
  locked: "Esto ya no se puede cambiar",
  unknown_field: "El servidor no conoce este campo – pide a tu administrador que lo actualice",
};

export const refusal: typeof en.refusal = {
  unreadable: "No se ha podido leer",
  unauthenticated: "Tu sesión ha terminado – vuelve a iniciarla",
  invalid_credentials: "Credenciales no válidas",
  not_authorized: "Cuenta no autorizada – contacta con tu administrador",
  forbidden: "Solo un responsable puede hacerlo, y solo con compañeros en activo",
  not_found: "No se ha encontrado en el servidor",
  conflict: "Otra persona lo ha cambiado",
  already_exists: "El servidor ya lo tiene",
  already_converted: "Este lead ya se ha convertido en un negocio",
  space_taken: "Otro negocio tiene este espacio a esa hora",
  has_bookings: "Libera las reservas de este negocio antes de archivarlo",
  too_large: "Es demasiado grande",
  unsupported_type: "Solo se pueden adjuntar fotos, PDF y documentos de oficina",
  invalid: "Esto incumple una regla",
  no_mail: "Este servidor no envía correo – pide a tu administrador un enlace para la contraseña",
  rate_limited: "Demasiados intentos – prueba de nuevo en {{minutes}} min",
  internal: "Algo ha fallado en el servidor",
  unavailable: "El servidor está ocupado – prueba de nuevo en un momento",
};

export const failure: typeof en.failure = {
  takenBy: "{{name}} tiene este espacio a esa hora",
  earlierOption:
    "{{name}} tiene una opción anterior – solo un responsable puede confirmar por delante",
  unreachable: "No hay conexión con el servidor",
  timeout: "No hay conexión con el servidor – ha tardado demasiado",
  storage:
    "No se ha guardado: el almacenamiento del dispositivo está lleno o no responde. Libera espacio y vuelve a intentarlo.",
};
