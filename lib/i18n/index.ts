// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { account } from "./en-au/account";
import { awards } from "./en-au/awards";
import { common } from "./en-au/common";
import { guidance } from "./en-au/guidance";
import { history } from "./en-au/history";
import { learn } from "./en-au/learn";
import { privacy } from "./en-au/privacy";
import { record } from "./en-au/record";
import { recording } from "./en-au/recording";
import { routes } from "./en-au/routes";

const translation = {
  account,
  awards,
  common,
  guidance,
  history,
  learn,
  privacy,
  record,
  recording,
  routes,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en-AU",
  resources: { "en-AU": { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
