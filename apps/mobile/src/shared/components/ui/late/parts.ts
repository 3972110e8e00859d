// Their libraries are a sixth of the app's script, and no screen needs them to open.
export { Calendar } from "./calendar";
export { presentToast, Toaster } from "./toaster";
