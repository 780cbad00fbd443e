import {zodResolver} from '@hookform/resolvers/zod';
import {bioSchema, displayNameSchema} from '@nowish/contract';
import {useRef} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {useCommand} from '../../hooks/useCommand';
import {useFormDraft} from '../../hooks/useFormDraft';
import {usePhotoUpload} from '../../hooks/usePhotoUpload';
import {useCurrentUser} from '../../hooks/useUsers';
import {api} from '../../store/requests/api';

const profileFormSchema = z.object({
  displayName: displayNameSchema,
  bio: bioSchema,
  photoUrl: z.string().nullable(),
});
type ProfileValues = z.infer<typeof profileFormSchema>;

export interface ProfileForm extends ReturnType<typeof usePhotoUpload> {
  form: UseFormReturn<ProfileValues>;
  removePhoto: () => void;
  submitForm: () => void;
}

/** `onValid` receives only the edited fields, because the others can be older than the server's. */
export function useProfileForm(onValid: (changes: Partial<ProfileValues>) => void): ProfileForm {
  const {displayName, bio, photoUrl} = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {displayName: displayName ?? '', bio: bio ?? '', photoUrl},
  });
  useFormDraft(form, 'profile');
  const setPhotoUrl = (url: string | null): void =>
    form.setValue('photoUrl', url, {shouldDirty: true});

  // A save that failed may have committed, so its fields are sent again even if they were reverted.
  const submittedChanges = useRef<Partial<ProfileValues>>({});

  // A retried upload can finish after the form was saved and closed, so it saves its own result.
  const isSubmittedSinceUpload = useRef(false);
  const photoUpdate = useCommand(api.updateCurrentUser, {scope: 'photo'});
  const upload = usePhotoUpload(url => {
    setPhotoUrl(url);
    if (isSubmittedSinceUpload.current) photoUpdate.run({photoUrl: url});
  });

  function submitChanges(values: ProfileValues): void {
    isSubmittedSinceUpload.current = true;
    const changes = Object.entries(values).filter(
      ([name, value]) =>
        name in submittedChanges.current ||
        value !== form.formState.defaultValues?.[name as keyof ProfileValues],
    );
    submittedChanges.current = Object.fromEntries(changes);
    onValid(submittedChanges.current);
  }

  return {
    ...upload,
    startUpload(photo) {
      isSubmittedSinceUpload.current = false;
      upload.startUpload(photo);
    },
    form,
    removePhoto: () => setPhotoUrl(null),
    submitForm: () => void form.handleSubmit(submitChanges)(),
  };
}
