/** WCAG's relative luminance of a 0xRRGGBB color. */
function computeLuminance(color: number) {
  const [red, green, blue] = [16, 8, 0].map((shift) => {
    const value = ((color >> shift) & 255) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio, from 1 to 21, of two colors given as 0xRRGGBB or '#RRGGBB'. */
export function computeContrast(...colors: [number | string, number | string]) {
  const luminances = colors.map((color) => computeLuminance(Number(String(color).replace('#', '0x'))));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
