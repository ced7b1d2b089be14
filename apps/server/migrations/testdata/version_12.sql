INSERT INTO users (id, email, handle, display_name, created_at)
VALUES (gen_random_uuid(), 'maya@example.com', 'maya', 'Maya Muñoz', '2029-01-01');

INSERT INTO contributions (id, author_id, type, title, tags, audience, access, state, created_at)
SELECT gen_random_uuid(), users.id, type, title, '{beekeeping}', audience, 'free', 'published', '2029-06-15'
FROM users, (VALUES
    ('text', 'Public post', 'public'),
    ('text', 'Post for followers', 'followers'),
    ('opportunity', 'Open need', 'public')) AS items (type, title, audience);

INSERT INTO opportunities (contribution_id, kind, skills, state, created_at)
SELECT id, 'need', '{carpentry}', 'open', created_at FROM contributions WHERE type = 'opportunity';
