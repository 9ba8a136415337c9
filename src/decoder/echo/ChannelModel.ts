'worklet';

import { createFft } from '@utils/Fft';

import { createBasebandBlock } from '../Baseband';
import { FRAME_SAMPLE_COUNT, type Frame, copySamples } from './Frame';
import { denoiseImpulseResponse } from './ImpulseResponse';
import { createInverseFilter, createPassbandGains } from './InverseFilter';

/** Per update: a memory of about 3 s. */
const FORGETTING_FACTOR = 0.9;
/** The limiter reveals only the amplitude half of the residual echo. */
const STEP_SIZE = 2;
/** Bins with less than this share of the mean power adapt more slowly. */
const EXCITATION_FLOOR = 0.3;
/** Bounds the weight of a noiseless frame. */
const MIN_DISPERSION = 0.003;

export interface ChannelModel {
  /** Writes `input` without its echo to `output`; both ends are aliased. */
  equalizeFrame(input: Frame, output: Frame): void;
  /** Writes the latest `input` of `equalizeFrame` without its rumble. */
  highPassFrame(output: Frame): void;
  /** Learns from the latest `output` of `equalizeFrame`. */
  adaptToFrame(output: Frame): void;
}

function limitAmplitude(input: Frame, output: Frame, weights: Float32Array) {
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < weights.length; index++) {
    const real = input.real[index];
    const imaginary = input.imaginary[index];
    const magnitude = Math.sqrt(real * real + imaginary * imaginary) + 1e-12;
    output.real[index] = real / magnitude;
    output.imaginary[index] = imaginary / magnitude;
    sum += weights[index] * magnitude;
    squareSum += weights[index] * magnitude * magnitude;
  }
  return { amplitude: sum, dispersion: squareSum / sum ** 2 - 1 };
}

/** Applies a Hann window to a frame by convolving its spectrum. */
function applyHannWindow(bins: Float32Array): void {
  const last = bins.length - 1;
  const first = bins[0];
  let previous = bins[last];
  let current = first;
  for (let bin = 0; bin < last; bin++) {
    const next = bins[bin + 1];
    bins[bin] = current - (previous + next) / 2;
    previous = current;
    current = next;
  }
  bins[last] = current - (previous + first) / 2;
}

export function createChannelModel(): ChannelModel {
  const size = FRAME_SAMPLE_COUNT;
  const fft = createFft(size);
  const applyInverseFilter = createInverseFilter();
  const passbandGains = createPassbandGains();
  const weights = passbandGains.map(
    (_gain, index) =>
      (Math.sin((Math.PI * index) / size) ** 4 * 8) / (3 * size),
  );
  const spectrum = createBasebandBlock(size);
  const reference = createBasebandBlock(size);
  const residual = createBasebandBlock(size);
  const response = createBasebandBlock(size);
  const excitation = new Float32Array(size);
  let meanExcitation = 0;
  const flatResponse = createBasebandBlock(size);
  flatResponse.real.fill(1);
  response.real.fill(1);

  function computeResidual(amplitude: number): void {
    for (let bin = 0; bin < size; bin++) {
      const real =
        response.real[bin] * reference.real[bin] -
        response.imaginary[bin] * reference.imaginary[bin];
      const imaginary =
        response.real[bin] * reference.imaginary[bin] +
        response.imaginary[bin] * reference.real[bin];
      residual.real[bin] =
        passbandGains[bin] * (spectrum.real[bin] / amplitude - real);
      residual.imaginary[bin] =
        passbandGains[bin] * (spectrum.imaginary[bin] / amplitude - imaginary);
    }
  }

  function updateResponse(weight: number): void {
    meanExcitation = FORGETTING_FACTOR * meanExcitation + weight * 1.5 * size;
    const floor = EXCITATION_FLOOR * meanExcitation;
    for (let bin = 0; bin < size; bin++) {
      const real = reference.real[bin];
      const imaginary = reference.imaginary[bin];
      excitation[bin] =
        FORGETTING_FACTOR * excitation[bin] +
        weight * (real * real + imaginary * imaginary);
      const step = (STEP_SIZE * weight) / (excitation[bin] + floor);
      response.real[bin] +=
        step *
        (residual.real[bin] * real + residual.imaginary[bin] * imaginary);
      response.imaginary[bin] +=
        step *
        (residual.imaginary[bin] * real - residual.real[bin] * imaginary);
    }
  }

  return {
    equalizeFrame(input, output) {
      copySamples(input, spectrum);
      fft(spectrum.real, spectrum.imaginary);
      applyInverseFilter(spectrum, response, output);
      fft(output.imaginary, output.real);
    },
    highPassFrame(output) {
      applyInverseFilter(spectrum, flatResponse, output);
      fft(output.imaginary, output.real);
    },
    adaptToFrame(output) {
      const { amplitude, dispersion } = limitAmplitude(
        output,
        reference,
        weights,
      );
      fft(reference.real, reference.imaginary);
      computeResidual(amplitude);
      for (const { real, imaginary } of [reference, residual]) {
        applyHannWindow(real);
        applyHannWindow(imaginary);
      }
      updateResponse(1 / (dispersion + MIN_DISPERSION));
      fft(response.imaginary, response.real);
      denoiseImpulseResponse(response);
      fft(response.real, response.imaginary);
    },
  };
}
