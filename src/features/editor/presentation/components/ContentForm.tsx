import { CURATED_SCHEMAS, type CuratedCollection } from '@emmaus/contracts/curated/collections';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { FormScreen } from '@/components/screen/FormScreen';
import type { ScreenHeaderProps } from '@/components/screen/ScreenHeader';
import { showToast } from '@/components/Toast';
import { DiscardChangesDialog } from '@/core/presentation/components/DiscardChangesDialog';
import { createFormResolver } from '@/core/presentation/createFormResolver';
import { useCloseWhenSaved } from '@/core/presentation/hooks/useCloseWhenSaved';

import { ContentField } from './ContentField';
import type { FieldDefinition, FormValues } from '../contentTypes/contentType.types';

/** Returns a press handler that calls `onValid` with the validated fields. */
type SubmitHandlerFactory = (onValid: (fields: FormValues) => void) => () => void;

interface ContentFormProps extends ScreenHeaderProps {
  collection: CuratedCollection;
  fields: FieldDefinition[];
  initialValues: FormValues;
  /** Closes the form without asking. */
  isFinished: boolean;
  renderFooter: (createSubmitHandler: SubmitHandlerFactory) => ReactNode;
  /** Drawn above the fields. */
  children?: ReactNode;
}

function getEmptyTexts(fields: FieldDefinition[], schema: z.ZodObject): FormValues {
  const textFields = fields
    .filter((field) => field.kind === 'text')
    .filter(({ name }) => name in schema.shape);
  return Object.fromEntries(textFields.map(({ name }) => [name, '']));
}

export function ContentForm({
  collection,
  fields,
  initialValues,
  isFinished,
  renderFooter,
  children,
  ...headerProps
}: ContentFormProps) {
  const schema: z.ZodObject = CURATED_SCHEMAS[collection];
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(schema),
    defaultValues: { ...getEmptyTexts(fields, schema), ...initialValues },
  });

  useCloseWhenSaved(isFinished);

  const createSubmitHandler: SubmitHandlerFactory = (onValid) =>
    handleSubmit(
      (validFields) => onValid(validFields),
      () => showToast('Please check the marked fields.', 'error'),
    );

  return (
    <FormScreen {...headerProps} footer={renderFooter(createSubmitHandler)}>
      {children}
      {fields.map((definition) => (
        <ContentField
          key={'name' in definition ? definition.name : definition.kind}
          control={control}
          schema={schema}
          definition={definition}
        />
      ))}
      <DiscardChangesDialog
        hasChanges={Object.keys(formState.dirtyFields).length > 0 && !isFinished}
      />
    </FormScreen>
  );
}
