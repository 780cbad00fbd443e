import type React from 'react';

interface SectionProps {
  title: string;
  children: React.ReactNode;
}

export default function Section({title, children}: SectionProps): React.JSX.Element {
  return (
    <section className="section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
