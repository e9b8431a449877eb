// Hermes lacks Intl.PluralRules, by which i18next picks plural forms.
import 'intl-pluralrules';

// partysocket copies each message into a MessageEvent, which React Native does not make global.
if (!('MessageEvent' in globalThis)) {
  Object.assign(globalThis, {
    MessageEvent: class extends Event {
      readonly data: unknown;

      constructor(type: string, { data }: { data?: unknown } = {}) {
        super(type);
        this.data = data;
      }
    },
  });
}
