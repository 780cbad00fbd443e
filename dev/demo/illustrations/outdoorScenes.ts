import {drawBand, drawCircle, drawLine, repeatShape, translateShapes} from './svg';

function drawSkyline(x: number, y: number, fill: string): string {
  const blocks = repeatShape(11, index => {
    const height = 45 + ((index * 53) % 85);
    return `<rect x="${index * 44}" y="${-height}" width="40" height="${height}" fill="${fill}"/>`;
  });
  const tower = `<path d="M180 0v-150h8v-30q12-34 14-56q2 22 14 56v30h8V0z" fill="${fill}"/>`;
  return translateShapes(x, y, [blocks, tower]);
}

function drawTree(x: number, y: number, fill: string): string {
  return translateShapes(x, y, [
    drawLine('M0 0v-90', '#6B4A35', 14),
    drawCircle(0, -130, 62, fill),
    drawCircle(-48, -92, 44, fill),
    drawCircle(48, -94, 46, fill),
  ]);
}

function drawPlayer(x: number, y: number, shirt: string, skin: string, transform: string): string {
  const shapes = [
    '<ellipse cy="4" rx="52" ry="8" fill="#00000022"/>',
    drawLine('M-4-68l-16 34l-28 18M4-68l26 26l6 38', skin, 13),
    drawLine('M-50-16l4 14M35-2h15', '#1B1F23', 12),
    drawLine('M2-122l-30 14l-12 22M12-122l20 24l24-8', skin, 11),
    drawLine('M-10-56l10-20l14 16', '#22313F', 22),
    drawLine('M1-84l7-34', shirt, 34),
    drawCircle(12, -158, 19, '#2B211C'),
    drawCircle(16, -153, 16, skin),
  ];
  return translateShapes(x, y, shapes, transform);
}

export function drawFootballScene(): string[] {
  return [
    drawBand(0, '#FFE7BF'),
    drawCircle(800, 270, 120, '#FFD796'),
    drawCircle(800, 270, 78, '#FFB552'),
    drawSkyline(240, 370, '#EBC19C'),
    drawTree(170, 385, '#5BAE72'),
    drawTree(50, 370, '#3C8D5A'),
    drawTree(1010, 385, '#5BAE72'),
    drawTree(1140, 370, '#3C8D5A'),
    repeatShape(7, index =>
      drawBand(365 + index * (24 + index * 5), index % 2 ? '#3FA562' : '#4DB370'),
    ),
    drawLine(
      'M0 385H1200M450 385L330 700M210 490a200 52 0 1 0 400 0a200 52 0 1 0-400 0',
      '#FFFFFFCC',
      5,
    ),
    repeatShape(7, index =>
      drawLine(`M${1040 + index * 20} ${315 + index * 4}v${125 + index * 8}`, '#FFFFFF88', 2),
    ),
    drawLine('M1020 435V310l160 32V530', '#FFFFFF', 9),
    drawPlayer(190, 460, '#FFFFFF', '#7A4B2E', 'scale(.8)'),
    drawPlayer(1030, 490, '#2474D4', '#E3AC84', 'scale(-.8 .8)'),
    drawPlayer(800, 490, '#FFFFFF', '#B97A4E', 'scale(-1 1)'),
    drawPlayer(520, 535, '#F0583A', '#E3AC84', 'scale(1.2)'),
    drawCircle(640, 515, 22, '#FFFFFF'),
    '<path d="M640 505l10 7l-4 12h-12l-4-12z" fill="#1B1F23"/>',
  ];
}

function drawSeatedPerson(x: number, shirt: string, hair: string): string {
  return translateShapes(x, 520, [
    `<path d="M-46 0v-70q0-44 46-44t46 44V0z" fill="${shirt}"/>`,
    drawCircle(0, -138, 29, hair),
  ]);
}

export function drawSunsetScene(): string[] {
  return [
    ...['#F58F7C', '#F9A47F', '#FCBC86', '#FFD596'].map((fill, index) =>
      drawBand(index * 105, fill),
    ),
    drawCircle(740, 370, 150, '#FFE9B588'),
    drawCircle(740, 370, 100, '#FFF4D2'),
    drawSkyline(-30, 400, '#C9777C'),
    drawBand(400, '#4F7FA8'),
    repeatShape(5, index =>
      drawLine(`M${630 + index * 20} ${414 + index * 21}h${220 - index * 40}`, '#FFE2A8', 8),
    ),
    '<path d="M1000 420h90l-16 18h-60zM1046 414V320l44 94zM1040 414v-70l-34 70z" fill="#FFF8EC"/>',
    drawLine('M900 220q16-16 30 2q14-18 30-2M990 180q12-12 22 2q10-14 22-2', '#7A4A5A', 5),
    drawBand(520, '#5B4552'),
    drawSeatedPerson(300, '#2C6E63', '#2B211C'),
    drawSeatedPerson(405, '#F3E2C8', '#7A3E22'),
    drawSeatedPerson(510, '#33406B', '#1B1F23'),
    drawLine('M590 506v-56', '#2F8F5B', 28),
    drawCircle(628, 504, 17, '#6B3F22'),
    drawLine('M630 492l12-26', '#E8E8E8', 4),
  ];
}

export function drawTennisScene(): string[] {
  const drawRacket = (x: number, color: string, angle: number): string => {
    const strings = repeatShape(7, index => {
      const offset = (index - 3) / 4;
      const halfChord = Math.sqrt(1 - offset ** 2);
      const path = `M${offset * 82} ${-halfChord * 105}V${halfChord * 105}M${-halfChord * 82} ${offset * 105}H${halfChord * 82}`;
      return drawLine(path, '#FFFFFFBB', 3);
    });
    const frame = drawLine('M0 105a82 105 0 1 1 1 0M-44 92L0 175L44 92', color, 14);
    return translateShapes(
      x,
      290,
      [strings, frame, drawLine('M0 175v100', '#F7F3EA', 24)],
      `rotate(${angle})`,
    );
  };
  const drawBall = (x: number, y: number): string =>
    translateShapes(x, y, [
      drawCircle(6, 8, 30, '#00000022'),
      drawCircle(0, 0, 30, '#DDF247'),
      drawLine('M-20-20q20 20 0 40M20-20q-20 20 0 40', '#FFFFFF', 4),
    ]);
  return [
    drawBand(0, '#D06F45'),
    drawLine('M0 560L1200 450M130 0L200 700M1040 0l46 460', '#FBEFE4', 16),
    drawRacket(480, '#1F3B5C', 35),
    drawRacket(760, '#0F766E', -30),
    drawBall(600, 450),
    drawBall(970, 250),
  ];
}
