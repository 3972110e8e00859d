// Tamagui is large, and no screen needs it to open.
export { presentToast, Toaster } from "./toaster";
