import {drawBand, drawCircle, drawLine, repeatShape, translateShapes} from './svg';

function drawCup(x: number, y: number, saucer: string, angle: number): string {
  const shapes = [
    drawCircle(8, 12, 150, '#00000020'),
    drawCircle(0, 0, 150, saucer),
    drawLine('M100 0h56', '#FFFFFF', 34),
    drawCircle(0, 0, 110, '#FFFFFF'),
    drawCircle(0, 0, 92, '#9A5F32'),
    drawCircle(0, 0, 78, '#BC814C'),
    '<path d="M0 54C-84 0-44-70 0-26C44-70 84 0 0 54z" fill="#FFF3DF"/>',
  ];
  return translateShapes(x, y, shapes, `rotate(${angle})`);
}

export function drawCoffeeScene(): string[] {
  const drawLeaf = (index: number): string =>
    `<path d="M0 0q70-120 0-250q-70 130 0 250" transform="rotate(${-70 - index * 24})"
      fill="${index % 2 ? '#2F8F5B' : '#4DB370'}"/>`;
  const book = [
    '<rect x="8" y="8" width="270" height="370" rx="12" fill="#FFF8EC"/>',
    '<rect width="270" height="370" rx="12" fill="#D9553F"/>',
    drawLine('M60 80h150M60 120h100', '#FFE9D6', 14),
  ];
  return [
    drawBand(0, '#E4B987'),
    repeatShape(5, index => drawLine(`M0 ${70 + index * 140}H1200`, '#D3A36D', 4)),
    translateShapes(1190, 60, [repeatShape(6, drawLeaf)]),
    translateShapes(900, 330, book, 'rotate(14)'),
    drawCup(260, 390, '#2A9187', 25),
    drawCup(630, 305, '#F7F0E4', -15),
  ];
}

function drawBeerGlass(x: number, fill: string): string {
  return translateShapes(x, 530, [
    `<path d="M-62-190h124L46 0h-92z" fill="${fill}"/>`,
    drawLine('M-38-150l10 120', '#FFFFFF55', 10),
    repeatShape(4, index => drawCircle(-42 + index * 28, -192 - (index % 2) * 10, 25, '#FFF8EC')),
  ]);
}

export function drawBarScene(): string[] {
  const drawBulb = (index: number): string => {
    const fraction = (index + 0.5) / 10;
    return translateShapes(1200 * fraction, 165 + 280 * fraction * (1 - fraction), [
      drawCircle(0, 0, 38, '#FFD27A22'),
      drawCircle(0, 0, 14, '#FFD98C'),
    ]);
  };
  return [
    drawBand(0, '#232650'),
    repeatShape(14, index =>
      drawCircle(
        (index * 277) % 1200,
        280 + ((index * 97) % 220),
        26 + (index % 4) * 12,
        '#C98BDB1C',
      ),
    ),
    drawLine('M0 150Q600 290 1200 150', '#0F1130', 5),
    repeatShape(10, drawBulb),
    drawBand(520, '#8A5636'),
    drawBand(570, '#6E4229'),
    drawBeerGlass(420, '#F5B335'),
    drawBeerGlass(600, '#C9622B'),
    drawBeerGlass(780, '#F8CB52'),
  ];
}

export function drawJazzScene(): string[] {
  const drawNote = (index: number): string =>
    translateShapes(610 + index * 115, 320 - ((index * 47) % 80), [
      drawCircle(0, 0, 19, '#FFD27A'),
      drawLine('M15 0v-74q26 8 30 34', '#FFD27A', 8),
    ]);
  const hasSharp = (index: number): boolean => ![2, 6].includes(index % 7);
  return [
    drawBand(0, '#4A1F47'),
    drawCircle(300, 380, 290, '#6A2B57'),
    repeatShape(8, index =>
      drawCircle(300, 380, 220 - index * 18, index % 2 ? '#26222B' : '#17151A'),
    ),
    drawCircle(300, 380, 70, '#F0583A'),
    drawCircle(300, 380, 9, '#17151A'),
    repeatShape(5, drawNote),
    drawBand(410, '#17151A'),
    repeatShape(
      20,
      index => `<rect x="${index * 60 + 2}" y="425" width="56" height="290" fill="#FBF5EA"/>`,
    ),
    repeatShape(20, index =>
      hasSharp(index) ? drawLine(`M${index * 60 + 60} 430v90`, '#17151A', 34) : '',
    ),
  ];
}
