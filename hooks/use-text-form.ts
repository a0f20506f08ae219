import { useFormik } from "formik";

interface TextFormOptions {
  initialText: string;
  /** Returns the message for invalid `text`. */
  validateText: (text: string) => string | undefined;
  onSubmit: (text: string) => Promise<void>;
}

export interface TextForm {
  /** Props for `TextField`. */
  fieldProps: {
    value: string;
    errorMessage: string | undefined;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
  };
  submitForm: () => void;
}

/** A form with one text field. It validates on submit, and an edit clears the error. */
export function useTextForm({
  initialText,
  validateText,
  onSubmit,
}: TextFormOptions): TextForm {
  const form = useFormik({
    initialValues: { text: initialText },
    validateOnChange: false,
    validate: ({ text }) => {
      const message = validateText(text);
      return message === undefined ? {} : { text: message };
    },
    onSubmit: ({ text }) => onSubmit(text),
  });
  const submitForm = (): void => form.handleSubmit();

  return {
    fieldProps: {
      value: form.values.text,
      errorMessage: form.errors.text,
      onChangeText: (text) => {
        form.setErrors({});
        void form.setValues({ text });
      },
      onSubmitEditing: submitForm,
    },
    submitForm,
  };
}
