/** Markup that is safe to send as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | Html | Html[] | undefined;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderValue(value: HtmlValue): string {
  if (value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value !== 'string') return value.markup;
  return value.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
