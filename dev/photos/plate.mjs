const TABLES = ["#C9A27E", "#8FA39A", "#6E6259", "#D9C39A", "#B8B1C4"];
const FOODS = ["#E3B04B", "#6FA052", "#C4553B", "#8C4A5E", "#DB8E5B", "#A8763E", "#EBD9A4"];
const MORSELS = 7;

const nthOf = (colors, index) => colors[index % colors.length];

/** SVG text of a plate of food seen from above, 4:3. Each whole `number` gives another dish. */
export function drawPlate(number, width) {
  const morsels = Array.from({ length: MORSELS }, (_, index) => {
    const turn = number * 40 + (index * 360) / MORSELS;
    return `<ellipse cx="${index % 2 ? 46 : 27}" rx="13" ry="8" transform="rotate(${turn})"
                     fill="${nthOf(FOODS, number + 1 + (index % 3) * 2)}" />`;
  });

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}"
               viewBox="-200 -150 400 300">
    <rect x="-200" y="-150" width="400" height="300" fill="${nthOf(TABLES, number)}" />
    <circle cx="4" cy="7" r="117" opacity="0.15" />
    <circle r="116" fill="#FBFAF6" />
    <circle r="90" fill="#F0EDE4" />
    <circle r="70" fill="${nthOf(FOODS, number)}" />
    ${morsels.join("")}
  </svg>`;
}
