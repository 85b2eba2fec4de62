const path = require('node:path')
const { fontFamilies, palettes } = require('./lib/theme.ts')

const toVariables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]))

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev project loads this file from its own directory.
  content: ['app', 'components', 'features', 'platform', 'dev/browser'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  presets: [require('nativewind/preset')],
  // Colours follow the system through the variables below; 'media' throws in a browser.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light).map((name) => [name, `var(--color-${name})`]),
      ),
    },
    fontSize: {
      micro: ['11px', '15px'],
      caption: ['12px', '17px'],
      label: ['13px', '19px'],
      body: ['15px', '22px'],
      heading: ['18px', '26px'],
      title: ['24px', '32px'],
    },
    extend: {
      fontFamily: { regular: [fontFamilies.regular], strong: [fontFamilies.strong] },
      borderRadius: { control: '12px', card: '14px', hero: '18px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': toVariables(palettes.dark) },
      }),
  ],
}
