import { createI18n } from '../../src/i18n/createI18n';

/** What a scene uses to reach its state in either language. */
export function createSceneTools(page, language) {
  const { t } = createI18n(language);
  const getControl = (role, name) =>
    page.getByRole(role, { name }).filter({ visible: true }).last();

  return {
    page,
    t,
    press: (name, role = 'button') => getControl(role, name).click(),
    openTab: name => getControl('tab', t(`common.tabs.${name}`)).click(),
  };
}
