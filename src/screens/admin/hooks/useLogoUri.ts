import {useEffect, useState} from 'react';
import {getCompanyLogo} from '../../../../domain/admin/endpoints';
import {useCompany, useDownloadFile, useIsOnline} from '../../../store/hooks';

/** A URI for `<Image>`. Undefined without a logo, and until it has downloaded. */
export function useLogoUri(): string | undefined {
  const {id, logoKey} = useCompany();
  const downloadFile = useDownloadFile();
  const isOnline = useIsOnline();
  const [urisByKey, setUrisByKey] = useState<Record<string, string>>({});

  useEffect(() => {
    if (!logoKey || !isOnline) {
      return;
    }
    const fileName = `${logoKey.replace('/', '-')}.png`;
    void downloadFile(getCompanyLogo, {id}, fileName).then(outcome => {
      if (outcome.ok) {
        setUrisByKey(uris => ({...uris, [logoKey]: outcome.value.uri}));
      }
    });
  }, [downloadFile, id, logoKey, isOnline]);

  return logoKey ? urisByKey[logoKey] : undefined;
}
