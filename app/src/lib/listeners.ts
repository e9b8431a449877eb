/** Ends a subscription. */
export type Stop = () => void;

export function stopAll(stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}

interface Listeners<Event> {
  add: (listener: (event: Event) => void) => Stop;
  emit: (event: Event) => void;
}

export function createListeners<Event>(): Listeners<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
}

export interface Emitter<Events extends Record<keyof Events, unknown[]>> {
  on: <Name extends keyof Events>(name: Name, listener: (...args: Events[Name]) => void) => Stop;
  emit: <Name extends keyof Events>(name: Name, ...args: Events[Name]) => void;
}

export function createEmitter<Events extends Record<keyof Events, unknown[]>>(): Emitter<Events> {
  const listeners = createListeners<{ name: keyof Events; args: unknown[] }>();
  return {
    on: (name, listener) =>
      listeners.add((event) => {
        if (event.name === name) listener(...(event.args as Parameters<typeof listener>));
      }),
    emit: (name, ...args) => listeners.emit({ name, args }),
  };
}
