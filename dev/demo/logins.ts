/** The operators of the demo provider. Their sign-in codes arrive in the dev inbox. */
export const DEMO_LOGINS = {
  technician: {
    name: 'Luis Ortega',
    email: 'luis@valleyfibre.example',
    group: 'Technician',
    stockGroup: 'Van 1',
  },
  secondTechnician: {
    name: 'Priya Nair',
    email: 'priya@valleyfibre.example',
    group: 'Technician',
    stockGroup: 'Van 2',
  },
  office: {
    name: 'Marta Lima',
    email: 'marta@valleyfibre.example',
    group: 'Office',
    stockGroup: 'Warehouse',
  },
  supervisor: {
    name: 'Samuel Reed',
    email: 'samuel@valleyfibre.example',
    group: 'Supervisor',
    stockGroup: 'Warehouse',
  },
  owner: {
    name: 'Olivia Park',
    email: 'olivia@valleyfibre.example',
    group: 'Owner',
    stockGroup: 'Warehouse',
  },
} as const;

export type DemoRole = keyof typeof DEMO_LOGINS;
