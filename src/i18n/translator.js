import { I18n, useMakePlural as pluralRule } from 'i18n-js';
import { ru as russianPlural } from 'make-plural';
import { Refusal } from '../utils/Refusal.js';
import en from './locales/en.json';
import ru from './locales/ru.json';

const CATALOGS = { en, ru };

/** The chosen language, or else the first of the system's that Kerf speaks. */
export function resolveLanguage(choice, systemLanguages) {
  return [choice, ...systemLanguages].find((language) => language in CATALOGS) ?? 'en';
}

/** Returns t(key, values). In a catalog, %{name} is a value and %{#name} a grouped number. */
export function createTranslator(locale) {
  const i18n = new I18n(CATALOGS, { locale });
  const numbers = new Intl.NumberFormat(locale);
  i18n.pluralization.register('ru', pluralRule({ pluralizer: russianPlural }));
  // One pass, so that a placeholder inside a project's name stays text.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(#?)(\w+)\}/g, (_match, grouped, name) =>
      grouped ? numbers.format(values[name]) : values[name],
    );

  return Object.assign((key, values) => i18n.t(key, values), { locale });
}

export function describeFailure(t, error, otherwise = 'refusals.unexpected') {
  if (!(error instanceof Refusal)) return t(otherwise);
  const { cause, detail, ...values } = error.values;
  if (cause) values.cause = t(`causes.${cause}`, values);
  const message = t(`refusals.${error.code}`, values);
  return detail ? `${message} ${t(`refusalDetails.${detail}`, values)}` : message;
}
