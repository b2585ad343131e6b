import {
  formatPhoneNumber,
  profileUpdateSchema,
  type DriverProfile,
} from '@yacht-delivery/contract';

export type ProfileField = keyof DriverProfile;
type ProfileTexts = Record<ProfileField, string>;
export type ProfileErrors = Partial<
  Record<ProfileField, { key: 'tooLong' | 'invalidText' | 'invalidPhone'; maxLength?: number }>
>;

export function getProfileTexts(profile: DriverProfile | null): ProfileTexts {
  return {
    displayName: profile?.displayName ?? '',
    phone: profile?.phone ? formatPhoneNumber(profile.phone) : '',
    numberPlate: profile?.numberPlate ?? '',
  };
}

/** Applies the server's rules to the typed texts. A blank phone or number plate clears it. */
export function parseProfile(texts: ProfileTexts): {
  profile?: DriverProfile;
  errors: ProfileErrors;
} {
  const { data, error } = profileUpdateSchema.safeParse({
    displayName: texts.displayName,
    phone: texts.phone.trim() || null,
    numberPlate: texts.numberPlate.trim() || null,
  });
  const errors: ProfileErrors = {};
  for (const issue of error?.issues ?? []) {
    const field = profileUpdateSchema.keyof().parse(issue.path[0]);
    if (issue.code === 'too_big')
      errors[field] = { key: 'tooLong', maxLength: Number(issue.maximum) };
    else errors[field] = { key: field === 'phone' ? 'invalidPhone' : 'invalidText' };
  }
  return { profile: data, errors };
}
