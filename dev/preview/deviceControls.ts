import { createStore, type StoreApi } from 'zustand/vanilla';

// The bar under the app that simulates the device. Adapters add their own controls to it.

const switches = new Map<string, StoreApi<boolean>>();
const actions = new Map<string, (argument?: unknown) => unknown>();

/** Adds a checkbox and returns its state. With `isPersisted`, the value survives a reload. */
export function addDeviceSwitch(label: string, defaultValue: boolean, { isPersisted = true } = {}): StoreApi<boolean> {
  const storageKey = `deviceSwitch:${label}`;
  const state = createStore(() => (localStorage.getItem(storageKey) ?? String(defaultValue)) === 'true');
  switches.set(label, state);

  const input = Object.assign(document.createElement('input'), { type: 'checkbox', checked: state.getState() });
  input.addEventListener('change', () => state.setState(input.checked));
  state.subscribe(isOn => {
    input.checked = isOn;
    if (isPersisted) localStorage.setItem(storageKey, String(isOn));
  });

  const labelElement = document.createElement('label');
  labelElement.append(input, label);
  document.getElementById('controls')?.append(labelElement);
  return state;
}

/** Adds a button that simulates a device event. `runDeviceAction` can pass it an argument and read its result. */
export function addDeviceAction(label: string, action: (argument?: unknown) => unknown): void {
  actions.set(label, action);
  const button = Object.assign(document.createElement('button'), { textContent: label });
  button.addEventListener('click', () => action());
  document.getElementById('controls')?.append(button);
}

export function setDeviceSwitch(label: string, isOn: boolean): void {
  const state = switches.get(label);
  if (!state) throw new Error(`No device switch has label "${label}"`);
  state.setState(isOn);
}

export function runDeviceAction(label: string, argument?: unknown): unknown {
  const action = actions.get(label);
  if (!action) throw new Error(`No device action has label "${label}"`);
  return action(argument);
}
