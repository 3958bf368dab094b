-- Every name of one employer, the canonical name included. Mergers are not aliases.
CREATE TABLE employer_aliases (
    name text NOT NULL,
    canonical_name text NOT NULL,
    -- An ambiguous name is also a common word or part of another employer's name. As an alias it
    -- matches only an organisation's whole name: "Total" is not "Total Safety".
    is_ambiguous boolean NOT NULL DEFAULT false,
    normalized_name text PRIMARY KEY GENERATED ALWAYS AS (normalize_organization_name(name)) STORED
);

CREATE INDEX employer_aliases_by_canonical_name ON employer_aliases (canonical_name);

-- Two names are the same organisation if their keys are equal. Null is no organisation.
CREATE FUNCTION resolve_organization_key(organization_name text) RETURNS text
LANGUAGE plpgsql STABLE STRICT AS $$
DECLARE
    own_key text := normalize_organization_name(organization_name);
    canonical text := (SELECT canonical_name FROM employer_aliases WHERE normalized_name = own_key);
BEGIN
    RETURN coalesce(normalize_organization_name(canonical), own_key);
END
$$;

-- Model-compiled, and mostly unconfirmed.
INSERT INTO employer_aliases (name, canonical_name, is_ambiguous)
SELECT name, canonical_name, name IN ('BP', 'NOV', 'QatarEnergy', 'Shell', 'Spire', 'Total', 'Wood')
FROM (VALUES
    ('ADNOC', ARRAY['Abu Dhabi National Oil Company']),
    ('Aker BP', ARRAY['Det norske oljeselskap']),
    ('Aramco', ARRAY['Saudi Aramco']),
    ('AtkinsRéalis', ARRAY['SNC-Lavalin']),
    ('Baker Hughes', ARRAY['BHGE']),
    ('BP', ARRAY['British Petroleum']),
    ('Cadeler', ARRAY['Swire Blue Ocean']),
    ('DNV', ARRAY['DNV GL']),
    ('EDF', ARRAY['Électricité de France']),
    ('Engie', ARRAY['GDF Suez']),
    ('Equinor', ARRAY['Statoil', 'StatoilHydro']),
    ('Expand Energy', ARRAY['Chesapeake Energy']),
    ('ExxonMobil', ARRAY['Exxon Mobil']),
    ('Harbour Energy', ARRAY['Premier Oil']),
    ('Helmerich & Payne', ARRAY['H&P']),
    ('Hitachi Energy', ARRAY['Hitachi ABB Power Grids']),
    ('Moeve', ARRAY['Cepsa']),
    ('Naturgy', ARRAY['Gas Natural Fenosa']),
    ('Neste', ARRAY['Neste Oil']),
    ('NextEra Energy', ARRAY['FPL Group']),
    ('NOV', ARRAY['National Oilwell Varco']),
    ('ONGC', ARRAY['Oil and Natural Gas Corporation']),
    ('Ørsted', ARRAY['DONG Energy', 'Oersted']),
    ('Ovintiv', ARRAY['Encana']),
    ('Petrobras', ARRAY['Petróleo Brasileiro']),
    ('PG&E', ARRAY['Pacific Gas and Electric']),
    ('QatarEnergy', ARRAY['Qatar Petroleum']),
    ('QatarEnergy LNG', ARRAY['Qatargas']),
    ('Seatrium', ARRAY['Sembcorp Marine']),
    ('Shell', ARRAY['Royal Dutch Shell']),
    ('SLB', ARRAY['Schlumberger']),
    ('Spire', ARRAY['Laclede Gas']),
    ('SSE', ARRAY['Scottish and Southern Energy']),
    ('Subsea7', ARRAY['Subsea 7']),
    ('TC Energy', ARRAY['TransCanada']),
    ('TotalEnergies', ARRAY['Total']),
    ('Valaris', ARRAY['EnscoRowan', 'Ensco']),
    ('Wood', ARRAY['Wood Group']),
    ('Woodside Energy', ARRAY['Woodside Petroleum']),
    ('Worley', ARRAY['WorleyParsons'])
) AS employers (canonical_name, other_names), unnest(canonical_name || other_names) AS name;
