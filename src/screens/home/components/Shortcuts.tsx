import {MenuCard, MenuRow} from '../../../components';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useVisibleTabs} from '../../../navigation/useVisibleTabs';
import {RouteMenu} from '../../more/components/RouteMenu';

/** Links to what the operator may open, for a group that has neither indicators nor work. */
export function Shortcuts() {
  const navigation = useAppNavigation();
  const tabs = useVisibleTabs().filter(
    ({name}) => name !== 'Home' && name !== 'More',
  );

  return (
    <>
      {tabs.length > 0 && (
        <MenuCard>
          {tabs.map(({name, icon, label}) => (
            <MenuRow
              key={name}
              icon={icon}
              label={label}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </MenuCard>
      )}
      <RouteMenu
        names={[
          'Invoices',
          'Stock',
          'Routes',
          'Admin',
          'AuditLog',
          'Notifications',
        ]}
      />
    </>
  );
}
