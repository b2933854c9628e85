import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { profileDetailsSchema } from '../../functions/domain/profile.js';

export const useProfileForm = ({ displayName = '', phone, hand = 'right' } = {}) =>
  useForm({
    resolver: zodResolver(profileDetailsSchema),
    defaultValues: { displayName, phone: phone ?? '', hand },
  });
