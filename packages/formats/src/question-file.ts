// One file's questions, for callers that want no pictures.
import type { Checkpoint } from './found';
import { openMaterial, readMaterial, type Material } from './pipeline';
import { sourceOfBytes } from './reader';
import type { NamedBytes } from './text';

export const openQuestionFile = ({ name, bytes }: NamedBytes, checkpoint?: Checkpoint) =>
  openMaterial([sourceOfBytes(name, bytes)], { checkpoint });

export const readQuestionFile = async (material: Material, checkpoint?: Checkpoint) =>
  (await readMaterial(material, { checkpoint })).questions;
