-- Editors write content in SQL, so the database validates it. The rules are triggers because a
-- CHECK constraint cannot name the card or question at fault.
CREATE SCHEMA content_rules;

-- Shared checks. `subject` starts the error message, as in: lesson helmets, card 2

CREATE FUNCTION content_rules.require(condition boolean, subject text, message text)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF condition IS NOT TRUE THEN
    RAISE check_violation USING MESSAGE = concat(subject, ': ', message);
  END IF;
END $$;

CREATE FUNCTION content_rules.require_id(new_id text, old_id text, subject text)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM content_rules.require(new_id ~ '^[A-Za-z0-9_-]{1,80}$', subject,
    'id must be 1 to 80 letters, digits, hyphens or underscores');
  PERFORM content_rules.require(old_id IS NULL OR new_id = old_id, subject,
    'id cannot change, because phones store it with results that may not have synced yet');
END $$;

CREATE FUNCTION content_rules.require_text(value jsonb, subject text, field text)
RETURNS void LANGUAGE sql AS $$
  SELECT content_rules.require(jsonb_typeof(value) = 'string' AND value #>> '{}' ~ '\S', subject,
    field || ' must be text that is not blank');
$$;

CREATE FUNCTION content_rules.require_date(value timestamptz, subject text, field text)
RETURNS void LANGUAGE sql AS $$
  SELECT content_rules.require(value IS NULL OR extract(year FROM value) BETWEEN 1901 AND 2999,
    subject, field || ' must have a year from 1901 to 2999');
$$;

-- Requires an object with no unknown key, whose optional keys hold text or null.
CREATE FUNCTION content_rules.require_object(
  item jsonb, subject text, required_keys text[], optional_keys text[]
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  known_keys text[] := required_keys || optional_keys;
  entry record;
BEGIN
  PERFORM content_rules.require(jsonb_typeof(item) = 'object', subject, 'must be a JSON object');
  FOR entry IN SELECT * FROM jsonb_each(item) LOOP
    PERFORM content_rules.require(entry.key = ANY (known_keys), subject,
      concat('unknown key "', entry.key, '"; the keys are ', array_to_string(known_keys, ', ')));
    IF entry.key = ANY (optional_keys) AND entry.value <> 'null' THEN
      PERFORM content_rules.require_text(entry.value, subject, entry.key);
    END IF;
  END LOOP;
END $$;

CREATE FUNCTION content_rules.require_image(url text, subject text)
RETURNS void LANGUAGE sql AS $$
  SELECT content_rules.require(
    url IS NULL OR EXISTS (SELECT FROM images WHERE '/images/' || name = url), subject,
    concat('image_url "', url, '" must be /images/ followed by the name of a row in images'));
$$;

-- Topics and lessons

CREATE FUNCTION content_rules.validate_topic() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  subject text := concat('topic ', NEW.id);
BEGIN
  PERFORM content_rules.require_id(NEW.id, OLD.id, subject);
  PERFORM content_rules.require_text(to_jsonb(NEW.title), subject, 'title');
  PERFORM content_rules.require_image(NEW.image_url, subject);
  PERFORM content_rules.require_date(NEW.archived_at, subject, 'archived_at');
  RETURN NEW;
END $$;

CREATE FUNCTION content_rules.validate_card(card jsonb, subject text)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM content_rules.require_object(card, subject,
    '{text}', '{heading, kind, image_url, image_alt}');
  PERFORM content_rules.require_text(card -> 'text', subject, 'text');
  PERFORM content_rules.require(card ->> 'kind' IS NULL OR card ->> 'kind' IN ('law', 'advice'),
    subject, 'kind must be law or advice');
  PERFORM content_rules.require_image(card ->> 'image_url', subject);
END $$;

CREATE FUNCTION content_rules.validate_question(question jsonb, subject text)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  options jsonb := question -> 'options';
BEGIN
  PERFORM content_rules.require_object(question, subject,
    '{prompt, options, correct_index}', '{explanation, image_url, image_alt}');
  PERFORM content_rules.require_text(question -> 'prompt', subject, 'prompt');
  PERFORM content_rules.require(jsonb_typeof(options) = 'array', subject,
    'options must be a JSON array');
  PERFORM content_rules.require(jsonb_array_length(options) >= 2, subject,
    'options must have at least 2 items');
  PERFORM content_rules.require_text(value, subject, 'each option')
    FROM jsonb_array_elements(options);
  PERFORM content_rules.require(count(DISTINCT value) = count(*), subject, 'options must differ')
    FROM jsonb_array_elements(options);
  PERFORM content_rules.require(
    question -> 'correct_index' IN (
      SELECT to_jsonb(generate_series(0, jsonb_array_length(options) - 1))
    ),
    subject, concat('correct_index must be an integer from 0 to ', jsonb_array_length(options) - 1));
  PERFORM content_rules.require_image(question ->> 'image_url', subject);
END $$;

CREATE FUNCTION content_rules.validate_lesson() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  subject text := concat('lesson ', NEW.id);
  known_features text[] :=
    '{shared_path, bike_lane, roundabout, traffic_signals, busy_road, footpath}';
BEGIN
  PERFORM content_rules.require_id(NEW.id, OLD.id, subject);
  PERFORM content_rules.require_text(to_jsonb(NEW.title), subject, 'title');
  PERFORM content_rules.require_date(NEW.facts_date, subject, 'facts_date');
  PERFORM content_rules.require_date(NEW.archived_at, subject, 'archived_at');
  PERFORM content_rules.require(
    NEW.route_features <@ known_features AND coalesce(array_ndims(NEW.route_features), 1) = 1,
    subject, 'route_features may list only ' || array_to_string(known_features, ', '));

  PERFORM content_rules.require(jsonb_typeof(NEW.cards) = 'array' AND NEW.cards <> '[]', subject,
    'cards must be a JSON array with at least 1 card');
  PERFORM content_rules.validate_card(value, concat(subject, ', card ', ordinality))
    FROM jsonb_array_elements(NEW.cards) WITH ORDINALITY;

  PERFORM content_rules.require(jsonb_typeof(NEW.questions) = 'array', subject,
    'questions must be a JSON array');
  PERFORM content_rules.require(jsonb_array_length(NEW.questions) BETWEEN 1 AND 5, subject,
    concat('a quiz must have 1 to 5 questions, not ', jsonb_array_length(NEW.questions)));
  PERFORM content_rules.validate_question(value, concat(subject, ', question ', ordinality))
    FROM jsonb_array_elements(NEW.questions) WITH ORDINALITY;

  NEW.updated_at := now();
  RETURN NEW;
END $$;

CREATE FUNCTION content_rules.protect_completed_lesson() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM content_rules.require(NOT EXISTS (SELECT FROM lesson_progress WHERE lesson_id = OLD.id),
    'lesson ' || OLD.id, 'a rider has completed it; set archived_at instead of deleting it');
  RETURN OLD;
END $$;

-- Badges

CREATE FUNCTION content_rules.validate_badge() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  subject text := concat('badge ', NEW.id);
  known_types text[] :=
    '{ride_count, total_km, single_ride_km, total_co2_kg, lesson_count, topic_complete}';
BEGIN
  PERFORM content_rules.require_id(NEW.id, OLD.id, subject);
  PERFORM content_rules.require_text(to_jsonb(NEW.name), subject, 'name');
  PERFORM content_rules.require_text(to_jsonb(NEW.description), subject, 'description');
  PERFORM content_rules.require_date(NEW.published_at, subject, 'published_at');
  PERFORM content_rules.require_date(NEW.archived_at, subject, 'archived_at');
  PERFORM content_rules.require(NEW.criterion_type = ANY (known_types), subject,
    'criterion_type must be one of ' || array_to_string(known_types, ', '));

  IF NEW.criterion_type = 'topic_complete' THEN
    PERFORM content_rules.require(NEW.topic_id IS NOT NULL, subject,
      'criterion_type topic_complete requires a topic_id');
    NEW.threshold := 1;
    RETURN NEW;
  END IF;

  PERFORM content_rules.require(NEW.topic_id IS NULL, subject,
    'only criterion_type topic_complete takes a topic_id');
  PERFORM content_rules.require(NEW.threshold > 0 AND NEW.threshold < 'Infinity', subject,
    'threshold must be a number above 0');
  IF NEW.criterion_type IN ('ride_count', 'lesson_count') THEN
    PERFORM content_rules.require(NEW.threshold = trunc(NEW.threshold), subject,
      'threshold must be an integer for criterion_type ' || NEW.criterion_type);
  END IF;
  RETURN NEW;
END $$;

CREATE FUNCTION content_rules.protect_earned_badge() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM content_rules.require(NOT EXISTS (SELECT FROM user_badges WHERE badge_id = OLD.id),
    'badge ' || OLD.id, 'a rider has earned it; set archived_at instead of deleting it');
  RETURN OLD;
END $$;

-- Images

-- react-native-svg throws in native code on invalid path data. With each number reduced to "0",
-- the second pattern counts the arguments of each command. An arc's flags need no separator, so its
-- seven arguments can look like five numbers.
CREATE FUNCTION content_rules.require_path_data(path_data text, subject text)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  number_pattern text := '[-+]?(\d+\.?\d*|\.\d+)([eE][-+]?\d+)?\s*,?';
  path_pattern text := '^(?=m|$)([mlt](00)+|[hv]0+|[qs](0{4})+|c(0{6})+|a0{5,}|z)*$';
BEGIN
  PERFORM content_rules.require(
    regexp_replace(regexp_replace(path_data, number_pattern, '0', 'g'), '\s', '', 'g')
      ~* path_pattern,
    subject, concat('invalid path data, starting "', left(path_data, 40), '"'));
END $$;

CREATE FUNCTION content_rules.validate_image() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  subject text := concat('image ', NEW.name);
  svg text;
BEGIN
  PERFORM content_rules.require(NEW.name ~ '^[A-Za-z0-9_-]{1,80}\.(svg|png|jpg|jpeg)$', subject,
    'name must be 1 to 80 letters, digits, hyphens or underscores, then .svg, .png, .jpg or .jpeg');
  PERFORM content_rules.require(length(NEW.data) BETWEEN 1 AND 1000000, subject,
    concat('data must have 1 to 1000000 bytes, not ', coalesce(length(NEW.data), 0)));

  IF NEW.name ~ '\.png$' THEN
    PERFORM content_rules.require(substr(NEW.data, 1, 8) = '\x89504e470d0a1a0a', subject,
      'data is not a PNG file');
  ELSIF NEW.name ~ '\.jpe?g$' THEN
    PERFORM content_rules.require(substr(NEW.data, 1, 3) = '\xffd8ff', subject,
      'data is not a JPEG file');
  ELSE
    PERFORM content_rules.require(encode(NEW.data, 'escape') ~ '<svg\s[^>]*viewBox\s*=', subject,
      'data is not an SVG file with a viewBox');
    -- A saved file can start with a byte order mark, and pasted text with a line break.
    svg := ltrim(convert_from(NEW.data, 'UTF8'), E'\uFEFF \t\r\n');
    NEW.data := convert_to(svg, 'UTF8');
    -- The app ignores style sheets, and would draw the styled shapes in black.
    PERFORM content_rules.require(svg !~ '<style[\s>]', subject,
      'a <style> element is not supported; export with presentation attributes');
    PERFORM content_rules.require(xml_is_well_formed_document(svg), subject,
      'data is not well-formed XML');
    PERFORM content_rules.require(svg !~* 'href\s*=\s*["''](?!#|data[:])', subject,
      'an href must not refer to another file or host');
    PERFORM content_rules.require_path_data(coalesce(d, 'M' || points), subject)
      FROM XMLTABLE('//*[@d or @points != ""]' PASSING XMLPARSE(DOCUMENT svg)
        COLUMNS d text PATH '@d', points text PATH '@points');
  END IF;
  RETURN NEW;
END $$;

CREATE FUNCTION content_rules.protect_referenced_image() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  url text := '/images/' || OLD.name;
  referrers text[] := ARRAY(
    SELECT 'topic ' || id FROM topics WHERE image_url = url
    UNION ALL
    SELECT 'lesson ' || id FROM lessons
    WHERE (cards || questions) @> jsonb_build_array(jsonb_build_object('image_url', url))
  );
BEGIN
  PERFORM content_rules.require(referrers = '{}', 'image ' || OLD.name,
    'cannot be deleted or renamed while it is used by ' || array_to_string(referrers, ', '));
  RETURN NULL;
END $$;

-- The lesson cursor

-- The counter's row lock is held until commit, so a slow transaction cannot commit a revision below
-- a cursor that a phone already has. The clock is a lower bound, so that a database restored from a
-- backup does not repeat revisions.
CREATE FUNCTION content_rules.stamp_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO content_revision AS counter (id, revision)
  VALUES (1, extract(epoch FROM clock_timestamp()) * 1000)
  ON CONFLICT (id) DO UPDATE SET revision = greatest(counter.revision + 1, excluded.revision)
  RETURNING counter.revision INTO NEW.revision;
  RETURN NEW;
END $$;

CREATE TRIGGER stamp_revision BEFORE INSERT OR UPDATE ON images
  FOR EACH ROW EXECUTE FUNCTION content_rules.stamp_revision();
CREATE TRIGGER stamp_revision BEFORE INSERT OR UPDATE ON topics
  FOR EACH ROW EXECUTE FUNCTION content_rules.stamp_revision();
CREATE TRIGGER stamp_revision BEFORE INSERT OR UPDATE ON lessons
  FOR EACH ROW EXECUTE FUNCTION content_rules.stamp_revision();

CREATE TRIGGER validate_image BEFORE INSERT OR UPDATE ON images
  FOR EACH ROW EXECUTE FUNCTION content_rules.validate_image();
CREATE TRIGGER validate_topic BEFORE INSERT OR UPDATE ON topics
  FOR EACH ROW EXECUTE FUNCTION content_rules.validate_topic();
CREATE TRIGGER validate_lesson BEFORE INSERT OR UPDATE ON lessons
  FOR EACH ROW EXECUTE FUNCTION content_rules.validate_lesson();
CREATE TRIGGER validate_badge BEFORE INSERT OR UPDATE ON badges
  FOR EACH ROW EXECUTE FUNCTION content_rules.validate_badge();

CREATE TRIGGER protect_completed_lesson BEFORE DELETE ON lessons
  FOR EACH ROW EXECUTE FUNCTION content_rules.protect_completed_lesson();
CREATE TRIGGER protect_earned_badge BEFORE DELETE ON badges
  FOR EACH ROW EXECUTE FUNCTION content_rules.protect_earned_badge();
CREATE TRIGGER protect_deleted_image AFTER DELETE ON images
  FOR EACH ROW EXECUTE FUNCTION content_rules.protect_referenced_image();
CREATE TRIGGER protect_renamed_image AFTER UPDATE ON images
  FOR EACH ROW WHEN (NEW.name <> OLD.name)
  EXECUTE FUNCTION content_rules.protect_referenced_image();
