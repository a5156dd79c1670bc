import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { deleteSharedFiles, sharePhoneFile } from '../../src/native/save-file.ts';
import { sharePhoneLink } from '../../src/native/share.ts';

const LINK = { title: 'Apartment', text: 'Apartment in Monza', url: 'https://aste.test/property/1' };
const CSV_FILE = { name: 'favourites.csv', mimeType: 'text/csv', content: 'Cantù;135.000 €' };

describe('a link', () => {
  const share = jest.spyOn(Share, 'share');

  test('reaches the share sheet once, in the field that the platform reads', async () => {
    share.mockResolvedValue({ action: 'sharedAction' });

    await sharePhoneLink(LINK);

    expect(share).toHaveBeenLastCalledWith(
      Platform.select({
        ios: { message: 'Apartment in Monza', url: LINK.url },
        android: { title: 'Apartment', message: `Apartment in Monza\n${LINK.url}` },
      }),
    );
  });

  test('is no error when the user closes the sheet', async () => {
    share.mockResolvedValue({ action: 'dismissedAction' });

    expect(await sharePhoneLink(LINK)).toBe('presented');
  });

  test('rejects when the sheet cannot open', async () => {
    share.mockRejectedValue(new Error('Failed to open share dialog'));

    await expect(sharePhoneLink(LINK)).rejects.toThrow('Failed to open share dialog');
  });
});

describe('a file', () => {
  const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);
  afterEach(deleteSharedFiles);

  test('reaches the share sheet with its content and type', async () => {
    await sharePhoneFile(CSV_FILE);

    expect(await getSharedFile().text()).toBe('Cantù;135.000 €');
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/favourites\.csv$/), { mimeType: 'text/csv' });
  });

  test('replaces an earlier export of the same name', async () => {
    await sharePhoneFile(CSV_FILE);

    await sharePhoneFile({ ...CSV_FILE, content: 'Lodi' });

    expect(await getSharedFile().text()).toBe('Lodi');
  });

  test('rejects when the sheet cannot open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed'));

    await expect(sharePhoneFile(CSV_FILE)).rejects.toThrow('Another share request');
  });

  test('is removed by deleteSharedFiles', async () => {
    await sharePhoneFile(CSV_FILE);

    deleteSharedFiles();

    expect(getSharedFile().exists).toBe(false);
  });
});
