import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { GeocodedPlace } from '../../../core/types';
import { usePlaceSuggestions } from './usePlaceSuggestions';
import { useRouteLookup, type RouteInput } from './useRouteLookup';

export type RouteForm = ReturnType<typeof useRouteForm>;

/** Connects the From and Destination fields to their suggestions and the lookup. */
export function useRouteForm(initialDestinationText: string) {
  const { input, lookup, position, changeInput, startLookup } = useRouteLookup(
    initialDestinationText,
  );
  const [editedField, setEditedField] = useState<keyof RouteInput | null>(null);
  const originRef = useRef<TextInput>(null);
  const destinationRef = useRef<TextInput>(null);

  const query =
    editedField && lookup.status === 'idle'
      ? input[editedField]?.text
      : undefined;
  const isDestinationUnmatched =
    lookup.status === 'failed' && lookup.failure === 'destinationNotFound';
  const suggestions = usePlaceSuggestions(
    isDestinationUnmatched ? input.destination.text : (query ?? ''),
    input.origin?.place ?? position,
  );

  /** Starts the lookup, or moves the focus to a field that is still empty. */
  function submitInput(submittedInput: RouteInput) {
    setEditedField(null);
    if (submittedInput.origin?.text.trim() === '') {
      originRef.current?.focus();
    } else if (submittedInput.destination.text.trim() === '') {
      destinationRef.current?.focus();
    } else {
      Keyboard.dismiss();
      startLookup(submittedInput);
    }
  }

  function changeText(field: keyof RouteInput, text: string) {
    setEditedField(field);
    changeInput({ ...input, [field]: { text } });
  }

  function selectSuggestion(place: GeocodedPlace) {
    const newInput = {
      ...input,
      [editedField ?? 'destination']: { text: place.label, place },
    };
    changeInput(newInput);
    submitInput(newInput);
  }

  function toggleTypedOrigin() {
    setEditedField('origin');
    changeInput({ ...input, origin: input.origin ? null : { text: '' } });
  }

  return {
    input,
    lookup,
    suggestions,
    editedField,
    originRef,
    destinationRef,
    changeText,
    selectSuggestion,
    toggleTypedOrigin,
    submitForm: () => submitInput(input),
  };
}
