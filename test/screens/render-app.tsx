import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { AppProviders } from "@/AppProviders";

import { createMemoryPhone } from "../memory-device";

const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 780 } }, persist() {} };
const laidOut = new WeakSet();

/** Lets time pass, and gives each new view the size that a phone's layout pass would. */
export async function wait(ms = 200) {
  for (const slice of [0, 0, ms]) {
    await act(() => jest.advanceTimersByTimeAsync(slice));
    const views = screen.UNSAFE_root.findAll(
      (view) => view.type === "View" || view.type === "RCTScrollView",
    );
    for (const view of views.filter((each) => each.props.onLayout && !laidOut.has(each))) {
      laidOut.add(view);
      await act(async () => view.props.onLayout(LAYOUT));
    }
  }
}

export async function renderApp(phone = createMemoryPhone(), initialUrl = "/") {
  const wrapper = ({ children }) => <AppProviders device={phone.device}>{children}</AppProviders>;
  renderRouter("./src/app", { wrapper, initialUrl });
  await wait();
  return phone;
}

export async function press(name, role = "button") {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await wait();
}

export async function addPhoto(title) {
  await press("Take photo");
  fireEvent.changeText(screen.getByPlaceholderText("What does this photo show?"), title);
  await press("Save");
}

export { act, fireEvent, screen };
