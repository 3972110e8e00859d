export const shell = {
  appName: "Placecard",
  tabs: "Main",
  more: "More",
  notFound: "There is no such page",
  goHome: "Go to the start",
  crashed: "Something went wrong. Your saved work is safe.",
};

export const auth = {
  email: "Email",
  password: "Password",
  showPassword: "Show password",
  hidePassword: "Hide password",
  rememberMe: "Remember me",
  signIn: "Sign in",
  signInAs: "Or sign in as",
  askAdministrator: "No account? Ask your administrator.",
  server: "Server address",
  serverExample: "crm.yourhotel.com",
  serverInvalid: "Enter the https:// address that your administrator gave you",
  changeServer: "Change",
  continue: "Continue",
};

export const settings = {
  title: "Settings",
  theme: "Theme",
  themes: { light: "Light", dark: "Dark", system: "System" },
  account: "Account",
  organization: "Hotel",
  server: "Server",
  signOut: "Sign out",
};
