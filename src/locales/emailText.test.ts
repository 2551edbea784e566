import appText from '../../server/src/modules/notifications/appText.json';
import { en } from './en';
import { es } from './es';

describe.each([
  ['English', en, appText.en],
  ['Spanish', es, appText.es],
])("the server's emails in %s", (_language, locale, emailText) => {
  it("have the app's template titles", () => {
    const templates = Object.entries(emailText.templateTitles).map(
      ([category, title]) => [category, { title }] as const,
    );

    expect(locale.templates).toMatchObject(Object.fromEntries(templates));
  });

  it("have the app's quick replies", () => {
    expect(emailText.quickReplies).toEqual(locale.messages.quickReplies);
  });

  it("have the app's name for a deleted user", () => {
    expect(emailText.formerUser).toBe(locale.common.formerUser);
  });
});
