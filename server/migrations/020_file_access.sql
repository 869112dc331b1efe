-- Who may open a file: one branch for each thing that a file can be attached to.
-- In PL/pgSQL, which keeps its plan between calls.
CREATE FUNCTION may_open_file(viewer uuid, requested_key uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    -- Once attached, a file is as visible as what holds it, to its uploader too.
    EXISTS (SELECT FROM files f WHERE f.key = requested_key AND f.uploaded_by = viewer AND NOT f.attached)

    -- Parts and recordings
    OR EXISTS (SELECT FROM visible_parts p WHERE p.file_key = requested_key AND p.user_id = viewer)
    OR EXISTS (
      SELECT FROM recordings r JOIN visible_pieces p ON p.id = r.piece_id
      WHERE r.file_key = requested_key AND p.user_id = viewer)

    -- Files being filed or split
    OR EXISTS (
      SELECT FROM filing_files d JOIN active_members m USING (ensemble_id)
      WHERE d.file_key = requested_key AND m.user_id = viewer AND m.organizes)

    -- Profile pictures
    OR EXISTS (
      SELECT FROM profiles p JOIN visible_profiles v USING (user_id)
      WHERE p.photo_key = requested_key AND v.viewer_id = viewer)

    -- Posts
    OR EXISTS (SELECT FROM posts p, find_visible_author(viewer, p.author_id) WHERE p.picture_key = requested_key)

    -- Reported pictures
    OR EXISTS (
      SELECT FROM reports r, users u WHERE r.picture_key = requested_key AND u.id = viewer AND u.is_moderator)

    -- Messages
    OR EXISTS (
      SELECT FROM attachments a JOIN readable_messages g ON g.id = a.message_id
      WHERE a.file_key = requested_key AND g.user_id = viewer)
  );
END $$;
