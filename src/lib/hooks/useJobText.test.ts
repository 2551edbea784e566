import { renderHook } from '@testing-library/react-native';

import { buildJob } from '../../../test/builders';
import { i18n, type Language } from '../i18n';
import { useJobText, type JobText } from './useJobText';

async function renderJobText(language: Language): Promise<JobText> {
  await i18n.changeLanguage(language);
  return renderHook(useJobText).result.current;
}

describe('useJobText', () => {
  it.each([
    [true, 'Ayuda con una mudanza'],
    [false, 'Help with a move'],
  ])(
    'returns the title for a Spanish reader when isTemplateTitle is %p',
    async (isTemplateTitle, expected) => {
      const { getTitle } = await renderJobText('es');

      expect(getTitle(buildJob({ title: 'Help with a move', isTemplateTitle }))).toBe(expected);
    },
  );

  it.each([
    [true, 'Limpiar pisos, cocina, baños y ventanas, y sacar la basura.'],
    [false, 'Clean floors.'],
  ])(
    'returns the description for a Spanish reader when isTemplateDescription is %p',
    async (isTemplateDescription, expected) => {
      const { getDescription } = await renderJobText('es');
      const job = buildJob({
        category: 'cleaning',
        description: 'Clean floors.',
        isTemplateDescription,
      });

      expect(getDescription(job)).toBe(expected);
    },
  );

  it.each([
    ['formatSummary', 'en', 'Fri, Jan\u00a015 · 8:00\u00a0AM · $25/hr'],
    ['formatSummary', 'es', 'vie 15\u00a0ene · 8:00\u00a0a.m. · $25/h'],
    ['formatTimeRange', 'en', '8:00\u00a0AM to 12:00\u00a0PM'],
    ['formatPayTotal', 'en', '$100 total'],
    ['formatDuration', 'es', '4 horas'],
    ['formatDatedTitle', 'en', 'Jan\u00a015 · Help move a 2-bedroom'],
  ] as const)('describes an hourly job with %s in %s', async (functionName, language, expected) => {
    const jobText = await renderJobText(language);

    expect(jobText[functionName](buildJob())).toBe(expected);
  });

  it.each([
    ['formatPay', '$140'],
    ['formatPayTotal', 'per person'],
  ] as const)('describes fixed pay with %s', async (functionName, expected) => {
    const jobText = await renderJobText('en');

    expect(jobText[functionName](buildJob({ payType: 'fixed', payCents: 14000 }))).toBe(expected);
  });

  it.each([
    ['formatDay', '2027-01-15', 'Today, Fri, Jan\u00a015'],
    ['formatDay', '2027-01-13', 'Fri, Jan\u00a015'],
    ['formatRelativeSchedule', '2027-01-14', 'Tomorrow, Jan\u00a015 · 8:00\u00a0AM'],
    ['formatRelativeSchedule', '2027-01-13', 'Fri, Jan\u00a015 · 8:00\u00a0AM'],
  ] as const)('describes the day with %s on %s', async (functionName, today, expected) => {
    const jobText = await renderJobText('en');

    expect(jobText[functionName](buildJob(), today)).toBe(expected);
  });
});
