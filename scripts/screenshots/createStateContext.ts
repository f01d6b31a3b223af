import type { PreviewApp } from '../../dev/driver/PreviewDriver';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/model/settings';
import type { StateContext } from './ScreenState';

export function createStateContext(app: PreviewApp, language: Language = 'en'): StateContext {
  const { page } = app;
  return {
    ...app,
    t: createI18n(language).t as StateContext['t'],
    tapControl: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().tap(),
    waitForText: text => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}
