import { zodResolver } from '@hookform/resolvers/zod';
import type { Coordinates, Home } from '@roomtide/core/contract';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  splitPastedPair,
  toTypedDegrees,
  typedLocationSchema,
  type TypedLocation,
} from './coordinates';

export interface LocationForm extends Pick<
  UseFormReturn<TypedLocation, unknown, Coordinates>,
  'control' | 'setFocus'
> {
  isDirty: boolean;
  moveTo: (place: Coordinates) => void;
  /** Spreads a pair that was pasted into the first field over both. */
  splitPair: () => void;
  submit: () => void;
}

function toTyped({ lat, lon }: Pick<Home, 'lat' | 'lon'>): TypedLocation {
  return { lat: toTypedDegrees(lat), lon: toTypedDegrees(lon) };
}

export function useLocationForm(home: Home, onSubmit: (place: Coordinates) => void): LocationForm {
  const form = useForm({
    resolver: zodResolver(typedLocationSchema),
    defaultValues: toTyped(home),
  });

  function fill(typed: TypedLocation | null): void {
    if (typed) form.reset(typed, { keepDefaultValues: true });
  }
  const splitPair = (): void => fill(splitPastedPair(form.getValues('lat')));

  return {
    control: form.control,
    setFocus: form.setFocus,
    isDirty: form.formState.isDirty,
    moveTo: (place) => fill(toTyped(place)),
    splitPair,
    submit() {
      splitPair();
      void form.handleSubmit((place) => onSubmit(place))();
    },
  };
}
