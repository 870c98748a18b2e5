/** The styles in public/index.html follow `data-appearance`. */
import type * as Phone from './appearance';

export const declareAppearance: typeof Phone.declareAppearance = (appearance, pageColour) => {
  document.documentElement.dataset.appearance = appearance;
  document.body.style.backgroundColor = pageColour;
  document
    .querySelectorAll('meta[name=theme-color]')
    .forEach((meta) => meta.setAttribute('content', pageColour));
};
