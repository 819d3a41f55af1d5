import { html } from './html';

it('escapes interpolated text', () => {
  const { markup } = html`<p>${`<b>"A" & 'B'`}</p>`;

  expect(markup).toBe('<p>&#60;b&#62;&#34;A&#34; &#38; &#39;B&#39;</p>');
});

it('escapes the text of a nested template only once', () => {
  const { markup } = html`<p>${[html`<b>${'&'}</b>`, '&']}</p>`;

  expect(markup).toBe('<p><b>&#38;</b>&#38;</p>');
});

it('renders zero but not null or false', () => {
  expect(html`${0}${null}${false}`.markup).toBe('0');
});
