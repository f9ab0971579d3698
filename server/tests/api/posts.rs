use crate::support::*;

async fn fetch_card(viewer: &TestUser, post: &TestRecord) -> Value {
    viewer.get_json(&post.path()).await["post"].take()
}

#[sqlx::test]
async fn workout_card_previews_first_two_exercises(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let items = [
        build_item(BENCH_PRESS_ID, 0),
        build_item(BACK_SQUAT_ID, 1),
        build_item(BACK_SQUAT_ID, 2),
    ];
    let post = author
        .share(&build_workout("public").with("/items", items), "public")
        .await;

    let card = fetch_card(&author, &post).await;

    let expected = json!({
        "type": "workout",
        "title": "Heavy Push",
        "exerciseCount": 3,
        "setCount": 9,
        "muscleGroups": ["quadriceps", "chest"],
        "secondaryMuscles": ["triceps", "shoulders", "glutes", "adductors", "lower_back"],
        "exercises": [
            { "name": "Bench Press", "targetSets": 3, "targetReps": 5, "targetDurationSec": null },
            { "name": "Back Squat", "targetSets": 3, "targetReps": 5, "targetDurationSec": null },
        ],
    });
    assert_eq!(card["content"], expected);
}

#[sqlx::test]
async fn session_card_totals_cover_done_sets_except_warmups(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let sets = [
        build_set(60.0, 8),
        build_set(100.0, 5),
        build_set(90.0, 6),
        build_set(120.0, 5),
    ];
    let session = build_session()
        .with("/exercises/0/sets", sets)
        .with("/exercises/0/sets/0/setType", "warmup")
        .with("/exercises/0/sets/3/done", false);
    let post = author.share(&session, "public").await;

    let content = &fetch_card(&author, &post).await["content"];

    assert_eq!(content["durationSec"], 3480);
    assert_eq!(content["volumeKg"], 1040.0);
    assert_eq!(content["setCount"], 2);
    assert_eq!(content["exercises"][0]["bestSet"]["weightKg"], 100.0);
}

#[sqlx::test]
async fn session_card_treats_assistance_as_no_load(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let dips = build_session_exercise(ASSISTED_DIP_ID, &[build_set(25.0, 8), build_set(35.0, 8)]);
    let post = author
        .share(&build_session().with("/exercises", [dips]), "public")
        .await;

    let content = &fetch_card(&author, &post).await["content"];

    assert_eq!(content["volumeKg"], 0.0);
    assert_eq!(content["exercises"][0]["bestSet"]["weightKg"], 25.0);
}

#[sqlx::test]
async fn session_card_shows_personal_best(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = author
        .share(&build_session_with_personal_best(116.6667), "public")
        .await;

    let personal_best = &fetch_card(&author, &post).await["content"]["personalBest"];

    assert_eq!(personal_best["exerciseName"], "Bench Press");
    assert_eq!(personal_best["value"], 116.6667);
}

#[sqlx::test]
async fn session_card_follows_edit_of_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let session = build_session();
    let post = author.share(&session, "public").await;

    author
        .store([&session.with("/exercises/0/sets/0/weightKg", 75)])
        .await;

    assert_eq!(
        fetch_card(&author, &post).await["content"]["volumeKg"],
        375.0
    );
}

#[sqlx::test]
async fn graph_card_names_catalogue_exercise(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = build_post(&build_exercise("Unused"), "public").with("/refId", BACK_SQUAT_ID);
    author.store([&post]).await;

    let content = &fetch_card(&author, &post).await["content"];

    assert_eq!(content["exerciseName"], "Back Squat");
    assert_eq!(content["graph"]["gain"], 26.0);
}

#[sqlx::test]
async fn timeline_card_has_only_selected_parts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let entry = build_body_entry()
        .with("/shared", true)
        .with("/photoMediaId", Uuid::new_v4());
    let parts = json!({ "photo": false, "weight": true, "note": false });
    let post = build_post(&entry, "public").with("/timelineParts", parts);
    author.store([&entry, &post]).await;

    let card = fetch_card(&viewer, &post).await;

    assert_eq!(card["content"]["weightKg"], 81.6466);
    assert_eq!(card["content"]["note"], Value::Null);
    assert_eq!(card["mediaId"], Value::Null);
}

#[sqlx::test]
async fn post_detail_has_every_done_set(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let sets = [build_set(60.0, 8), build_set(100.0, 5), build_set(120.0, 3)];
    let session = build_session()
        .with("/exercises/0/sets", sets)
        .with("/exercises/0/sets/0/setType", "warmup")
        .with("/exercises/0/sets/2/done", false);
    let post = author.share(&session, "public").await;

    let detail = viewer.get_json(&post.path()).await;

    assert_eq!(
        select_each(&detail["sessionExercises"][0]["sets"], "/reps"),
        json!([8, 5])
    );
    assert_eq!(detail["exercises"][0]["name"], "Bench Press");
}

#[sqlx::test]
async fn post_detail_has_no_private_text(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let session = build_session()
        .with("/title", "SECRET")
        .with("/note", "SECRET")
        .with("/exercises/0/note", "SECRET");
    let post = author.share(&session, "public").await;

    let detail = viewer.get_json(&post.path()).await;

    assert!(!detail.to_string().contains("SECRET"));
}
