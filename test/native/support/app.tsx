import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, configure, fireEvent, screen } from "@testing-library/react-native";
import { announce } from "expo-network";
import { renderRouter } from "expo-router/testing-library";
import { secrets } from "expo-secure-store";

import { ServicesContext } from "@/shared/lib/session/services";

import { Network } from "../../stand-in/network";
import { StandIn } from "../../stand-in/stand-in";
import { openHotel, PASSWORD } from "../../support/hotel";

configure({ asyncUtilTimeout: 5000 });

type Name = string | RegExp;

export const find = (role: string, name: Name) => screen.findByRole(role, { name });

export async function tap(name: Name, role = "button") {
  const target = await find(role, name);
  await act(async () => fireEvent.press(target));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Lets time pass on the app's clock. */
export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** A new phone with the app on it, and an empty hotel on the stand-in. It is nine in the morning. */
export async function installApp(more = {}) {
  await AsyncStorage.clear();
  secrets.clear();
  jest.useFakeTimers({ now: new Date().setHours(9, 0, 0, 0) });

  const standIn = new StandIn();
  const network = new Network(standIn.send);
  const hotel = await openHotel(standIn.backend);
  const mei = await hotel.hire("Mei Chow");
  const services = { connect: network.connect, ...more };

  async function open(initialUrl = "/") {
    const now = Date.now();
    renderRouter("apps/mobile/src/app", {
      initialUrl,
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    jest.setSystemTime(now);
    await wait(0);
  }
  await open();

  return {
    standIn,
    network,
    hotel,
    mei,
    async restart(whileClosed = () => {}) {
      screen.unmount();
      whileClosed();
      await open();
    },
    /** Starts the app anew, by a link. */
    async follow(link: string) {
      screen.unmount();
      // On a phone the router takes the scheme off; its testing library wants the path.
      await open(link.replace("placecard://", "/"));
    },
    async setSignal(isConnected: boolean) {
      network.always(isConnected ? undefined : "offline");
      await act(async () => announce({ isConnected }));
    },
  };
}

export async function chooseServer(address = "crm.example.com") {
  await type("Server address", address);
  await tap("Continue");
}

export async function enterCredentials({ email }, password = PASSWORD) {
  await type("Email", email);
  await type("Password", password);
  await tap(/^(Sign in|Retry)$/);
}

export async function signIn(person, tab = "Leads") {
  await chooseServer();
  await enterCredentials(person);
  await tap(tab, "tab");
}
