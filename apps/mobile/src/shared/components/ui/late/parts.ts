// Their libraries for gestures and motion are over a third of the app's script, and no screen needs them to open.
export { SheetPanel } from "./sheet-panel";
export { presentToast, Toaster } from "./toaster";
export { Zoomable } from "./zoomable";
