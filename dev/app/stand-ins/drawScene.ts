import { getRandomNumber } from './random';

type Context = CanvasRenderingContext2D;

export const SCENE_SIZE = { width: 720, height: 960 };

function fillPath(context: Context, color: string, svgPath: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(svgPath));
}

/** Moves the origin to the center, with the offset and tilt of a hand-held phone. */
function applyRandomPose(context: Context): void {
  context.translate(
    SCENE_SIZE.width / 2 + getRandomNumber(-20, 20),
    SCENE_SIZE.height / 2 + getRandomNumber(-15, 15),
  );
  context.rotate(getRandomNumber(-0.06, 0.06));
}

function drawOfficial(context: Context): void {
  const skinColor = `hsl(27 48% ${getRandomNumber(54, 66)}%)`;
  const hairColor = '#2A211D';
  fillPath(context, `hsl(${getRandomNumber(0, 360)} 28% 84%)`, 'M0 0H720V960H0Z');
  fillPath(context, '#FFFFFF80', 'M40 90h150v210H40Z');
  applyRandomPose(context);
  fillPath(context, '#B79B68', 'M-340 560C-340 290-220 215 0 205C220 215 340 290 340 560Z');
  fillPath(context, skinColor, 'M-58 100H58V220L0 300L-58 220Z');
  fillPath(context, '#9C8152', 'M-62 195L0 300L-70 330L-118 222ZM62 195L0 300L70 330L118 222Z');
  fillPath(context, hairColor, 'M-165-70a165 185 0 0 1 330 0l-14 70h-302Z');
  fillPath(
    context,
    skinColor,
    'M-145-50Q-140-160-60-165Q60-130 130-140L145-50a145 205 0 0 1-290 0Z',
  );
  fillPath(context, hairColor, 'M-58-48a13 15 0 1 0 .1 0ZM58-48a13 15 0 1 0 .1 0Z');
  fillPath(context, '#FFFFFF', `M-50 62Q0 ${getRandomNumber(100, 130)} 50 62Z`);
}

function drawLetter(context: Context): void {
  fillPath(context, '#7A5C43', 'M0 0H720V960H0Z');
  applyRandomPose(context);
  fillPath(context, '#FBFAF6', 'M-270-390h540v780h-540Z');
  fillPath(context, '#33415A', 'M-150-330h300v22h-300ZM-220-275h440v4h-440Z');
  for (let lineY = -220; lineY <= 180; lineY += 40) {
    fillPath(context, '#A9B2C0', `M-220 ${lineY}h${getRandomNumber(300, 440)}v10H-220Z`);
  }
  fillPath(context, '#6B5BC766', 'M140 235a55 55 0 1 0 .1 0Z');
}

/** Draws an official for the front camera and a letter for the back one, differently each time. */
export function drawScene(context: Context, facing: 'front' | 'back'): void {
  context.save();
  if (facing === 'front') drawOfficial(context);
  else drawLetter(context);
  context.restore();
}
