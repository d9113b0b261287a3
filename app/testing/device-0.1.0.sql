-- What version 0.1.0 wrote on a device: three synced entries, a saved route, the map's camera, and a walk saved offline.
pragma user_version = 1;
insert into members values
('MEMBER_ID', '{"id":"MEMBER_ID","email":"released@example.com","displayName":"Member","photoUrl":null,"home":null,"city":null,"onboardingDone":false,"tourDone":false,"menuGolf":false,"menuGym":true,"units":null,"mapStyle":"standard","friendsFeed":true,"recordingReminder":false}', 1);
insert into bookmarks values
('MEMBER_ID', 'mapCamera', '{"lat":48.8502,"lng":2.35,"zoom":17}');
insert into entry_tracks values
('MEMBER_ID', 'ac770e9b-dca1-47c8-ab01-af85ed36afbd', '{"points":[{"lat":48.85,"lng":2.35,"t":1777878000000,"accuracyM":5,"segment":0},{"lat":48.850100000000005,"lng":2.35,"t":1777878008000,"accuracyM":5,"segment":0},{"lat":48.8502,"lng":2.35,"t":1777878016000,"accuracyM":5,"segment":0},{"lat":48.850300000000004,"lng":2.35,"t":1777878024000,"accuracyM":5,"segment":0},{"lat":48.8504,"lng":2.35,"t":1777878032000,"accuracyM":5,"segment":0},{"lat":48.850500000000004,"lng":2.35,"t":1777878040000,"accuracyM":5,"segment":0}],"tags":[]}'),
('MEMBER_ID', '002ee958-b0f9-47d8-aa44-de9952d09c7c', '{"points":[{"lat":48.85,"lng":2.35,"t":1777878000000,"accuracyM":5,"segment":0},{"lat":48.850100000000005,"lng":2.35,"t":1777878008000,"accuracyM":5,"segment":0},{"lat":48.8502,"lng":2.35,"t":1777878016000,"accuracyM":5,"segment":0},{"lat":48.850300000000004,"lng":2.35,"t":1777878024000,"accuracyM":5,"segment":0},{"lat":48.8504,"lng":2.35,"t":1777878032000,"accuracyM":5,"segment":0},{"lat":48.850500000000004,"lng":2.35,"t":1777878040000,"accuracyM":5,"segment":0}],"tags":[]}'),
('MEMBER_ID', 'UNSENT_ID', '{"points":[{"lat":48.85,"lng":2.35,"t":1777878000000,"accuracyM":5,"segment":0},{"lat":48.850100000000005,"lng":2.35,"t":1777878008000,"accuracyM":5,"segment":0},{"lat":48.8502,"lng":2.35,"t":1777878016000,"accuracyM":5,"segment":0},{"lat":48.850300000000004,"lng":2.35,"t":1777878024000,"accuracyM":5,"segment":0},{"lat":48.8504,"lng":2.35,"t":1777878032000,"accuracyM":5,"segment":0},{"lat":48.850500000000004,"lng":2.35,"t":1777878040000,"accuracyM":5,"segment":0}],"tags":[]}');
insert into history_chunks values
('MEMBER_ID', 'savedRoutes', '[{"id":"27ecf66e-89d1-4592-b11f-a30ccae4a2ef","name":"Towpath","distanceM":55.597540117031926,"line":["o_diHo~iMcB?"],"points":[{"lat":48.85,"lng":2.35,"segment":0},{"lat":48.850100000000005,"lng":2.35,"segment":0},{"lat":48.8502,"lng":2.35,"segment":0},{"lat":48.850300000000004,"lng":2.35,"segment":0},{"lat":48.8504,"lng":2.35,"segment":0},{"lat":48.850500000000004,"lng":2.35,"segment":0}]}]'),
('MEMBER_ID', 'exercises', '[{"name":"Squat","muscleGroup":"Other","lastUsedAt":"2026-05-03T07:00:00.000Z"}]'),
('MEMBER_ID', 'version', '["MEMBER_ID.1799231927594"]'),
('MEMBER_ID', 'entries/0', '[]'),
('MEMBER_ID', 'entries/1', '[]'),
('MEMBER_ID', 'entries/2', '[]'),
('MEMBER_ID', 'entries/3', '[]'),
('MEMBER_ID', 'entries/4', '[]'),
('MEMBER_ID', 'entries/5', '[]'),
('MEMBER_ID', 'entries/6', '[]'),
('MEMBER_ID', 'entries/7', '[]'),
('MEMBER_ID', 'entries/8', '[]'),
('MEMBER_ID', 'entries/9', '[{"type":"gym","id":"2f037411-7e9a-477f-b7dc-b4accbabe469","source":"manual","startedAt":"2026-05-03T07:00:00.000Z","durationSec":900,"isPublic":false,"note":"","sets":[{"exercise":"Squat","muscleGroup":"Other","weightKg":60,"reps":10}]}]'),
('MEMBER_ID', 'entries/10', '[]'),
('MEMBER_ID', 'entries/11', '[]'),
('MEMBER_ID', 'entries/12', '[]'),
('MEMBER_ID', 'entries/13', '[]'),
('MEMBER_ID', 'entries/14', '[]'),
('MEMBER_ID', 'entries/15', '[]'),
('MEMBER_ID', 'entries/16', '[]'),
('MEMBER_ID', 'entries/17', '[]'),
('MEMBER_ID', 'entries/18', '[]'),
('MEMBER_ID', 'entries/19', '[]'),
('MEMBER_ID', 'entries/20', '[]'),
('MEMBER_ID', 'entries/21', '[]'),
('MEMBER_ID', 'entries/22', '[]'),
('MEMBER_ID', 'entries/23', '[]'),
('MEMBER_ID', 'entries/24', '[]'),
('MEMBER_ID', 'entries/25', '[]'),
('MEMBER_ID', 'entries/26', '[]'),
('MEMBER_ID', 'entries/27', '[]'),
('MEMBER_ID', 'entries/28', '[{"type":"run","id":"002ee958-b0f9-47d8-aa44-de9952d09c7c","source":"tracked","startedAt":"2026-05-02T07:00:00.000Z","durationSec":48,"isPublic":false,"note":"","distanceM":55.597540117031926,"start":{"lat":48.85,"lng":2.35},"line":["o_diHo~iMcB?"]}]'),
('MEMBER_ID', 'entries/29', '[{"type":"walk","id":"ac770e9b-dca1-47c8-ab01-af85ed36afbd","source":"tracked","startedAt":"2026-05-01T07:00:00.000Z","durationSec":48,"isPublic":false,"note":"By the canal","distanceM":55.597540117031926,"start":{"lat":48.85,"lng":2.35},"line":["o_diHo~iMcB?"]}]'),
('MEMBER_ID', 'entries/30', '[]'),
('MEMBER_ID', 'entries/31', '[]');
insert into pending_changes values
(5, 'MEMBER_ID', 'UNSENT_ID', '{"kind":"saveEntry","entry":{"id":"UNSENT_ID","source":"tracked","startedAt":"2026-05-04T07:00:00.000Z","durationSec":48,"isPublic":false,"note":"Not sent yet","type":"walk","distanceM":55.597540117031926,"start":{"lat":48.85,"lng":2.35},"line":["o_diHo~iMcB?"]}}', null, 0);
