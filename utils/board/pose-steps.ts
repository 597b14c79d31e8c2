import type { Pose } from "./page";

const MOVE_STEP = 30;
const ROTATION_STEP_RAD = Math.PI / 24;
const SCALE_STEP = 1.15;

/** Discrete changes of pose, for people who cannot drag or pinch. */
export const POSE_STEPS = {
  moveLeft: (pose: Pose): Pose => ({ ...pose, x: pose.x - MOVE_STEP }),
  moveUp: (pose: Pose): Pose => ({ ...pose, y: pose.y - MOVE_STEP }),
  moveDown: (pose: Pose): Pose => ({ ...pose, y: pose.y + MOVE_STEP }),
  moveRight: (pose: Pose): Pose => ({ ...pose, x: pose.x + MOVE_STEP }),
  rotateLeft: (pose: Pose): Pose => ({ ...pose, rotation: pose.rotation - ROTATION_STEP_RAD }),
  rotateRight: (pose: Pose): Pose => ({ ...pose, rotation: pose.rotation + ROTATION_STEP_RAD }),
  scaleDown: (pose: Pose): Pose => ({ ...pose, scale: pose.scale / SCALE_STEP }),
  scaleUp: (pose: Pose): Pose => ({ ...pose, scale: pose.scale * SCALE_STEP }),
};

export type PoseStep = keyof typeof POSE_STEPS;
