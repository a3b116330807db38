import { Injectable } from "@nestjs/common";
import { drawSketch } from "./draw-sketch.js";

/** Provides the pencil style to other modules. Uncompiled scripts import draw-sketch.js directly. */
@Injectable()
export class PencilService {
  drawSketch(picture, seed) {
    return drawSketch(picture, seed);
  }
}
