import meadow from "./meadow.jpg";
import ridge from "./ridge.jpg";
import stream from "./stream.jpg";
import summit from "./summit.jpg";
import trail from "./trail.jpg";
import wall from "./wall.jpg";

export const PHOTOS = { trail, wall, ridge, stream, summit, meadow };
