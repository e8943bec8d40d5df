// Each draws a product in `colour` around the origin, about 200 units across.

function fill(pen, colour, trace) {
  pen.beginPath();
  trace();
  pen.fillStyle = colour;
  pen.fill();
}

const oval = (pen, colour, x, y, across, down, turn = 0) =>
  fill(pen, colour, () => pen.ellipse(x, y, across, down, turn, 0, 2 * Math.PI));

export const slab = (pen, colour, x, y, width, height, radius = 0) =>
  fill(pen, colour, () => pen.roundRect(x, y, width, height, radius));

export const shape = (pen, colour, points) =>
  fill(pen, colour, () => points.forEach(([x, y]) => pen.lineTo(x, y)));

const [SHINE, SHADE, LEAF] = ["#FFFFFF70", "#00000024", "#3C8F35"];

function label(pen, colour, x, y, width) {
  slab(pen, "#FFFDF5", x - width / 2, y - 30, width, 60, 8);
  oval(pen, colour, x, y - 8, 13, 13);
  slab(pen, SHADE, x - width / 3, y + 13, (2 * width) / 3, 6, 3);
}

const times = (places, draw) => places.forEach((place) => draw(...place));

export const GOODS = {
  fruit: (pen, colour) =>
    times(
      [
        [40, -20],
        [-38, 20],
      ],
      (x, y) => {
        oval(pen, SHADE, x + 3, y + 4, 63, 59);
        oval(pen, colour, x, y, 62, 58);
        oval(pen, SHINE, x - 26, y - 18, 10, 18, 0.6);
        oval(pen, LEAF, x + 16, y - 56, 20, 9, -0.4);
      },
    ),
  cabbage(pen, colour) {
    times(
      [
        [-42, -0.4],
        [42, 0.4],
      ],
      (x, turn) => oval(pen, LEAF, x, 10, 52, 72, turn),
    );
    oval(pen, "#BCE58B", 0, -4, 68, 68);
    times(
      [
        [-34, -0.5],
        [34, 0.5],
      ],
      (x, turn) => oval(pen, colour, x, 22, 36, 58, turn),
    );
  },
  carrot: (pen, colour) =>
    times([[-55], [0], [55]], (x) => {
      times(
        [
          [-9, -0.4],
          [9, 0.4],
        ],
        (dx, turn) => oval(pen, LEAF, x + dx, -68, 8, 24, turn),
      );
      shape(pen, colour, [
        [x - 23, -40],
        [x + 23, -40],
        [x + 4, 88],
        [x - 4, 88],
      ]);
      oval(pen, colour, x, -40, 23, 13);
      times([[-16], [12]], (y) => slab(pen, SHADE, x - 12, y, 16, 4, 2));
    }),
  fish: (pen, colour) =>
    times([[-36], [38]], (y) => {
      shape(pen, colour, [
        [52, y],
        [104, y - 28],
        [94, y],
        [104, y + 28],
      ]);
      oval(pen, colour, -16, y, 86, 31);
      oval(pen, "#DCE8F2", -16, y + 12, 72, 16);
      oval(pen, "#FFFFFF", -74, y - 6, 8, 8);
      oval(pen, "#1A1A1A", -74, y - 6, 4, 4);
    }),
  meat(pen, colour) {
    slab(pen, "#26201E", -108, -72, 216, 144, 14);
    oval(pen, LEAF, 74, 44, 28, 16, -0.6);
    times([[-56], [-18], [20], [56]], (x) => {
      oval(pen, "#FFE9E0", x, -2, 36, 60, 0.3);
      oval(pen, colour, x - 2, 0, 31, 55, 0.3);
      times(
        [
          [-4, -28],
          [-14, -4],
          [4, 8],
          [-16, 28],
        ],
        (dx, y) => oval(pen, SHINE, x + dx, y, 13, 2, -0.7),
      );
    });
  },
  eggs(pen, colour) {
    times([[-66], [-22], [22], [66]], (x) => {
      oval(pen, "#E2C08A", x + 6, -24, 22, 30);
      oval(pen, colour, x, 2, 23, 31);
      oval(pen, SHINE, x - 8, -10, 5, 9, 0.4);
    });
    shape(pen, "#B5C7BC", [
      [-100, 14],
      [102, 14],
      [90, 60],
      [-88, 60],
    ]);
  },
  carton: (pen, colour) =>
    times([[-42], [42]], (x) => {
      slab(pen, colour, x - 32, -92, 64, 14);
      shape(pen, "#DDE3EA", [
        [x - 32, -78],
        [x + 32, -78],
        [x + 37, -50],
        [x - 37, -50],
      ]);
      slab(pen, colour, x - 37, -50, 74, 140, 3);
      label(pen, colour, x, 14, 58);
    }),
  bottle: (pen, colour) =>
    times([[-42], [42]], (x) => {
      slab(pen, "#C9CFD6", x - 14, -94, 28, 20, 4);
      slab(pen, colour, x - 12, -76, 24, 30);
      slab(pen, colour, x - 36, -56, 72, 146, [30, 30, 10, 10]);
      slab(pen, SHINE, x - 26, -38, 7, 24, 4);
      label(pen, colour, x, 28, 60);
    }),
  box(pen, colour) {
    slab(pen, colour, -92, -38, 160, 110);
    for (const side of [colour, SHINE])
      shape(pen, side, [
        [-92, -38],
        [-64, -66],
        [96, -66],
        [68, -38],
      ]);
    for (const side of [colour, SHADE])
      shape(pen, side, [
        [68, -38],
        [96, -66],
        [96, 44],
        [68, 72],
      ]);
    label(pen, colour, -12, 17, 110);
  },
  bag(pen, colour) {
    slab(pen, colour, -70, -80, 140, 162, 26);
    for (const tone of [colour, SHADE])
      times([[-90], [76]], (y) => slab(pen, tone, -66, y, 132, 14, 3));
    label(pen, colour, 0, 0, 96);
  },
};
