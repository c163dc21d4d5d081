import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';
import { LANGUAGES, PRODUCT_NAME, languageFor } from '../../domain/product.js';

const read = (url) => readFileSync(url, 'utf8');

const handlebars = Handlebars.create();
handlebars.registerPartial('field', read(new URL('field.hbs', import.meta.url)));
handlebars.registerPartial('logo', read(new URL('logo.svg', import.meta.url)));
const layout = handlebars.compile(read(new URL('layout.hbs', import.meta.url)));
const style = read(new URL('style.css', import.meta.url));

/** The language that `?ui_locales=` names, or else the browser's first choice. */
export function pageLanguage(req) {
  const asked = req.query.ui_locales;
  if (LANGUAGES.includes(asked)) return asked;
  return languageFor(typeof asked === 'string' ? asked.split(' ')[0] : req.acceptsLanguages()[0]);
}

/**
 * A page in the product's look, from a Handlebars file and its texts, `{nb: {title, …}, en: {…}}`.
 * The template sees its language's texts as `t`, beside `data`; all of it is escaped. `data.title`
 * replaces the heading. Gives `show(res, language, data)`; set the status on `res` first.
 */
export function definePage(templateUrl, texts) {
  const template = handlebars.compile(read(templateUrl), { preventIndent: true });
  return (res, language, data = {}) => {
    const t = texts[language];
    const view = { title: t.title, ...data, t, language, productName: PRODUCT_NAME };
    res.set('Cache-Control', 'no-store').send(layout({ ...view, style, body: template(view) }));
  };
}
